import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useContentInsets from '../../hooks/useContentInsets';
import AppText from '../common/AppText';

/** The state of a search without matches. It is only text, so that it fits above the keyboard. */
export default function NoResultsPanel() {
  const { t } = useTranslation();
  const { horizontal } = useContentInsets();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.panel, { paddingHorizontal: horizontal + 12 }]}
    >
      <AppText variant="heading" style={styles.text}>
        {t('pageList.noResultsTitle')}
      </AppText>
      <AppText color="gradientText" style={styles.text}>
        {t('pageList.noResultsMessage')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingVertical: 12 },
  text: { textAlign: 'center' }
});
