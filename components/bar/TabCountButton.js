import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import useBrowserStore from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import { selectIsSpaceLocked, selectOpenTabs } from '../../libs/store/Selectors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';

export default function TabCountButton({ spaceId, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, spaceId));
  const count = useBrowserStore((state) => selectOpenTabs(state, spaceId).length);
  return (
    <PressableScale
      label={isLocked ? t('bar.lockedTabs') : t('bar.tabs', { count })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.outline, { borderColor: theme.accent }]}>
        {isLocked ? (
          <Icon name="lock-closed" size={12} />
        ) : (
          <AppText variant="caption" weight="bold" color="accent" allowFontScaling={false}>
            {count}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  outline: {
    minWidth: 25,
    height: 25,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
