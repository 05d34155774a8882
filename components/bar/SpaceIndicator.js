import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import { SwipePositionContext } from '../../hooks/browser/useSpaceSwipe';
import useSpaceSwitch from '../../hooks/spaces/useSpaceSwitch';
import useBrowserStore from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import { getSpaceName } from '../../libs/format/SpaceName';
import { selectSpaceSequence } from '../../libs/store/Selectors';
import AppText from '../common/AppText';
import PressableScale from '../common/PressableScale';

const MAX_DOT_COUNT = 7;

/** The space's name over the page dots. It offers the swipe to VoiceOver as actions. */
export default function SpaceIndicator({ space, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const switchToSpace = useSpaceSwitch();
  const sequence = useBrowserStore(selectSpaceSequence);
  const index = sequence.findIndex(({ id }) => id === space.id);
  const name = getSpaceName(space, t);
  const position = useContext(SwipePositionContext);
  // A name is gone halfway through a swipe, so that two names never overlap.
  const nameStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * Math.abs(index - position.get()))
  }));

  const centeredStart = index - Math.floor(MAX_DOT_COUNT / 2);
  const dotStart = Math.max(0, Math.min(centeredStart, sequence.length - MAX_DOT_COUNT));
  const buildSwitchAction = (label, target) =>
    target && { label, onPress: () => switchToSpace(target.id) };
  const switchActions = [
    buildSwitchAction(t('bar.previousSpace'), sequence[index - 1]),
    buildSwitchAction(t('bar.nextSpace'), sequence[index + 1])
  ].filter(Boolean);

  return (
    <PressableScale
      label={t('bar.space', { name })}
      {...getAccessibilityActionProps(switchActions)}
      onPress={onPress}
      style={styles.indicator}
    >
      <Animated.View style={[styles.name, nameStyle]}>
        <AppText
          variant="subtitle"
          weight="semibold"
          color="accent"
          numberOfLines={1}
          isControlLabel
        >
          {name}
        </AppText>
      </Animated.View>
      <View style={styles.dots}>
        {sequence.slice(dotStart, dotStart + MAX_DOT_COUNT).map(({ id }) => (
          <View
            key={id}
            style={[
              styles.dot,
              { backgroundColor: theme.accent },
              id === space.id && styles.currentDot
            ]}
          />
        ))}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 116, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  name: { maxWidth: '100%' },
  dots: { flexDirection: 'row', gap: 4, marginTop: 4 },
  dot: { width: 5, height: 5, borderRadius: 3, opacity: 0.32 },
  currentDot: { width: 14, opacity: 1 }
});
