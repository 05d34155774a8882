import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT, RADII, SHADOWS } from '../../constants/Tokens';
import useAddressLabel from '../../hooks/browser/useAddressLabel';
import usePageStatus from '../../hooks/browser/usePageStatus';
import useTheme from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import PressableScale from '../common/PressableScale';
import ProgressLine from '../page/ProgressLine';
import SpaceBadge from '../spaces/SpaceBadge';
import HostText from './HostText';

/** The resting address field: the space's icon, the host, and reload or stop. */
export default function AddressField({ space, session, onEditAddress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isLoading = usePageStatus(session, (status) => status.isLoading);
  const { text, isSecure, isInsecure } = useAddressLabel(session);
  const spokenAddress = isInsecure ? `${t('bar.notSecure')}, ${text}` : text;

  return (
    <View style={[styles.field, { backgroundColor: theme.surface }]}>
      <PressableScale
        label={session ? t('bar.address', { address: spokenAddress }) : t('address.placeholder')}
        onPress={onEditAddress}
        style={styles.button}
      >
        <SpaceBadge space={space} size={30} isRound />
        <View style={styles.address}>
          {isSecure && <Icon name="lock-closed" size={12} color="secondaryText" />}
          {isInsecure && (
            <AppText variant="subtitle" weight="semibold" color="danger" isControlLabel>
              {t('bar.notSecure')}
            </AppText>
          )}
          {session ? (
            <HostText>{text}</HostText>
          ) : (
            <AppText color="secondaryText" numberOfLines={1} isControlLabel>
              {t('address.placeholder')}
            </AppText>
          )}
        </View>
        {!session && <Icon name="search" size={20} color="secondaryText" style={styles.search} />}
      </PressableScale>
      {session && (
        <IconButton
          iconName={isLoading ? 'close' : 'refresh'}
          iconSize={20}
          color="secondaryText"
          label={isLoading ? t('bar.stop') : t('bar.reload')}
          onPress={isLoading ? session.stopLoading : session.reloadPage}
        />
      )}
      <ProgressLine session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    height: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: RADII.capsule,
    boxShadow: SHADOWS.card
  },
  button: { flex: 1, height: '100%', flexDirection: 'row', alignItems: 'center', paddingLeft: 9 },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingLeft: 8
  },
  search: { marginHorizontal: 12 }
});
