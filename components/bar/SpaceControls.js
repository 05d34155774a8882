import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import usePageStatus, { useShownSession } from '../../hooks/browser/usePageStatus';
import { useSpaceFadeStyle } from '../../hooks/browser/useSpaceSwipe';
import useTheme from '../../hooks/useTheme';
import { isErrorOverPage } from '../../libs/browser/PageStatus';
import IconButton from '../common/IconButton';
import AddressField from './AddressField';
import SlidingField from './SlidingField';
import SpaceIndicator from './SpaceIndicator';
import TabCountButton from './TabCountButton';

/** The bar of one space: two rows in portrait, one in landscape. */
export default function SpaceControls({
  space,
  isCurrent,
  onEditAddress,
  onShowSpaces,
  onShowTabs,
  onShowMenu
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isLandscape, sideInset } = useBrowserLayout();
  const fadeStyle = useSpaceFadeStyle(space.id);
  const session = useShownSession(space.id);
  const canGoBack = usePageStatus(session, (status) => status.canGoBack || isErrorOverPage(status));
  const canGoForward = usePageStatus(session, (status) => status.canGoForward);
  const addressField = (
    <AddressField space={space} session={session} onEditAddress={onEditAddress} />
  );

  return (
    <View
      aria-hidden={!isCurrent}
      pointerEvents={isCurrent ? 'box-none' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[
          styles.toolbar,
          { borderTopColor: theme.separator, paddingHorizontal: sideInset + 22 },
          isLandscape && styles.landscapeToolbar,
          fadeStyle
        ]}
      >
        <IconButton
          iconName="chevron-back"
          iconSize={26}
          color="accent"
          label={t('bar.back')}
          disabled={!canGoBack}
          onPress={session?.goBack}
        />
        <IconButton
          iconName="chevron-forward"
          iconSize={26}
          color="accent"
          label={t('bar.forward')}
          disabled={!canGoForward}
          onPress={session?.goForward}
        />
        {isLandscape && <View style={styles.landscapeField}>{addressField}</View>}
        <SpaceIndicator space={space} onPress={onShowSpaces} />
        <TabCountButton spaceId={space.id} onPress={onShowTabs} />
        <IconButton
          iconName="ellipsis-horizontal"
          iconSize={24}
          color="accent"
          label={t('bar.menu')}
          onPress={onShowMenu}
        />
      </Animated.View>
      {!isLandscape && <SlidingField spaceId={space.id}>{addressField}</SlidingField>}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    borderTopWidth: 1
  },
  landscapeToolbar: { alignItems: 'center', gap: 4, paddingTop: 6 },
  landscapeField: { flex: 1, marginHorizontal: 8 }
});
