import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/Tokens';
import usePageStatus from '../../hooks/browser/usePageStatus';
import useTabLimit from '../../hooks/tabs/useTabLimit';
import useContentInsets from '../../hooks/useContentInsets';
import useRuntime from '../../hooks/useRuntime';
import { isWebUrl } from '../../libs/domain/WebUrl';
import Button from '../common/Button';

export default function PreviewButtons({ session }) {
  const { t } = useTranslation();
  const { pagePool } = useRuntime();
  const { bottom, isLandscape } = useContentInsets();
  const runWithinTabLimit = useTabLimit();
  const url = usePageStatus(
    session,
    (status) => status.error?.url ?? status.url ?? session.initialLoad.url
  );

  function openHere() {
    pagePool.getVisibleSession().loadUrl(url);
    for (const preview of pagePool.getState().previewSessions) {
      preview.status.setState({ isClosing: true });
    }
  }

  function openInNewTab() {
    runWithinTabLimit(session.spaceId, () => pagePool.promotePreview(session, url));
  }

  return (
    <View style={[styles.buttons, { paddingTop: isLandscape ? 8 : 16, paddingBottom: bottom }]}>
      <Button
        label={t('preview.openHere')}
        variant="secondary"
        disabled={!isWebUrl(url)}
        onPress={openHere}
        style={styles.button}
      />
      <Button
        label={t('menu.newTab')}
        disabled={!isWebUrl(url)}
        onPress={openInNewTab}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10, paddingHorizontal: SCREEN_MARGIN },
  button: { flex: 1 }
});
