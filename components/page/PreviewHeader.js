import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/Tokens';
import useAddressLabel from '../../hooks/browser/useAddressLabel';
import usePageStatus from '../../hooks/browser/usePageStatus';
import Favicon from '../browser/Favicon';
import Grabber from '../common/Grabber';
import IconButton from '../common/IconButton';
import SheetHeader from '../common/SheetHeader';
import ProgressLine from './ProgressLine';

export default function PreviewHeader({ session, onDismiss }) {
  const { t } = useTranslation();
  const url = usePageStatus(session, (status) => status.url ?? '');
  const title = usePageStatus(session, (status) => (status.error ? '' : status.title));
  const { text, isInsecure } = useAddressLabel(session);
  return (
    <View style={styles.header}>
      <Grabber />
      <SheetHeader
        title={title || t('preview.title')}
        message={isInsecure ? `${text} · ${t('bar.notSecure')}` : text}
        leading={<Favicon spaceId={session.spaceId} url={url} />}
        trailing={
          <IconButton
            iconName="close"
            label={t('preview.close')}
            color="secondaryText"
            background="surface"
            onPress={onDismiss}
          />
        }
      />
      <ProgressLine session={session} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SCREEN_MARGIN } });
