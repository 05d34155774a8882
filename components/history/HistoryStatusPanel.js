import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useActions } from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import Button from '../common/Button';
import MessagePanel from '../common/MessagePanel';

/** What History shows in place of visits for each `historyStatus`. 'ready' is the empty state. */
export default function HistoryStatusPanel({ historyStatus }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { loadDeferred } = useActions();

  if (historyStatus === 'loading') {
    return (
      <ActivityIndicator
        accessible
        aria-label={t('history.loading')}
        size="large"
        color={theme.accent}
        style={styles.indicator}
      />
    );
  }
  if (historyStatus === 'readFailed') {
    return (
      <MessagePanel
        iconName="alert-circle"
        title={t('history.readFailedTitle')}
        message={t('history.readFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => loadDeferred()} />
      </MessagePanel>
    );
  }
  return (
    <MessagePanel
      iconName="time"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
