import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../constants/Tokens';
import useSpaceSwitch from '../../hooks/spaces/useSpaceSwitch';
import useBrowserStore from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import { getSpaceName } from '../../libs/format/SpaceName';
import { getTheme } from '../../libs/format/Theme';
import { selectSpaceSequence } from '../../libs/store/Selectors';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import PressableScale from '../common/PressableScale';
import SpaceBadge from '../spaces/SpaceBadge';

const PADDING = (BUTTON_HEIGHT - MIN_TOUCH_SIZE) / 2;
const ICON_SIZE = 20;

function SpaceButton({ space, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <PressableScale
      label={getSpaceName(space, t)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      {isSelected ? <SpaceBadge space={space} size={40} isRound /> : <SpaceIcon space={space} />}
    </PressableScale>
  );
}

function SpaceIcon({ space }) {
  const { isDark, secondaryText } = useTheme();
  const color = space.isPrivate ? secondaryText : getTheme(space.colorHex, isDark).accent;
  return <Icon name={space.iconName} size={ICON_SIZE} style={{ color }} />;
}

/**
 * A scrolling capsule of every space and Private, centered on `selectedSpaceId`. Its fixed last
 * button and the selected space call `onShowPicker`.
 */
export default function SpaceRow({ selectedSpaceId, onShowPicker }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const spaces = useBrowserStore(selectSpaceSequence);
  const switchToSpace = useSpaceSwitch();
  const scrollViewRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const selectedIndex = spaces.findIndex((space) => space.id === selectedSpaceId);
  const lastIconEnd = PADDING + (spaces.length - 0.5) * MIN_TOUCH_SIZE + ICON_SIZE / 2;
  const isIconClipped = viewportWidth > 0 && viewportWidth < lastIconEnd;

  useEffect(() => {
    const x = PADDING + (selectedIndex + 0.5) * MIN_TOUCH_SIZE - viewportWidth / 2;
    scrollViewRef.current.scrollTo({ x: Math.max(0, x), animated: false });
  }, [selectedIndex, viewportWidth]);

  return (
    <View style={[styles.capsule, { backgroundColor: theme.surface }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {spaces.map((space, index) => (
          <SpaceButton
            key={space.id}
            space={space}
            isSelected={index === selectedIndex}
            onPress={() => (index === selectedIndex ? onShowPicker() : switchToSpace(space.id))}
          />
        ))}
      </ScrollView>
      <View style={[styles.divider, isIconClipped && { backgroundColor: theme.grabber }]} />
      <IconButton
        iconName="chevron-up"
        iconSize={18}
        color="secondaryText"
        label={t('tabSwitcher.allSpaces')}
        onPress={onShowPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.capsule,
    boxShadow: SHADOWS.card
  },
  scrollView: {
    flexGrow: 0,
    borderTopLeftRadius: BUTTON_HEIGHT / 2,
    borderBottomLeftRadius: BUTTON_HEIGHT / 2
  },
  divider: { width: 1, height: 28 },
  content: { padding: PADDING, paddingRight: 0 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
