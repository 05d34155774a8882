import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BROWSER_LAYERS, RADII, SHADOWS } from '../../constants/Tokens';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import useAnnouncement from '../../hooks/useAnnouncement';
import useContentInsets from '../../hooks/useContentInsets';
import useRuntime from '../../hooks/useRuntime';
import useTheme from '../../hooks/useTheme';
import GroupedItem from '../common/GroupedItem';
import IconBadge from '../common/IconBadge';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import ToastClearance from '../common/ToastClearance';

const BAR_GAP = 10;

/** Shows the latest download of `space`: running, failed, or waiting for the share sheet. */
export default function DownloadBanner({ space }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { downloadList } = useRuntime();
  const { barHeight, controlsHeight } = useBrowserLayout();
  const [bannerHeight, setBannerHeight] = useState(0);
  const { horizontal } = useContentInsets();
  const download = useStore(downloadList, ({ downloads }) =>
    downloads.findLast(
      ({ dataStoreId, state }) => dataStoreId === space.dataStoreId && state !== 'sharing'
    )
  );
  const stateText = download && t(`download.state.${download.state}`);

  useAnnouncement(stateText);

  if (!download) return null;
  const isFailed = download.state === 'failed';
  const dismissButton = (
    <IconButton
      iconName="close"
      color="secondaryText"
      label={t('download.discard')}
      onPress={() => downloadList.removeDownloads(({ id }) => id === download.id)}
    />
  );
  const spinner = <ActivityIndicator color={theme.accent} style={styles.spinner} />;

  return (
    <View
      onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
      style={[styles.banner, { bottom: barHeight + BAR_GAP, left: horizontal, right: horizontal }]}
    >
      <ToastClearance height={controlsHeight + BAR_GAP + bannerHeight} />
      <GroupedItem isFirst isLast>
        <ListRow
          title={download.fileName || t('download.unnamedFile')}
          subtitle={stateText}
          leading={
            <IconBadge
              iconName={isFailed ? 'alert-circle' : 'arrow-down'}
              color={isFailed ? 'danger' : 'accent'}
            />
          }
          control={download.state === 'started' ? spinner : dismissButton}
          onPress={
            download.state === 'finished'
              ? () => downloadList.shareDownload(download.id)
              : undefined
          }
        />
      </GroupedItem>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    zIndex: BROWSER_LAYERS.download,
    borderRadius: RADII.group,
    boxShadow: SHADOWS.floating
  },
  spinner: { marginHorizontal: 12 }
});
