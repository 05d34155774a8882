import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/Tokens';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import AppText from '../common/AppText';
import GroupedItem from '../common/GroupedItem';

/** The hint inside an expanded folder that has no tabs. */
export default function EmptyFolderRow({ isLast }) {
  const { t } = useTranslation();
  const { heightsByType } = useRowMetrics();
  return (
    <GroupedItem isLast={isLast}>
      <View style={[styles.row, { height: heightsByType.hint }]}>
        <AppText variant="subtitle" color="secondaryText" numberOfLines={2} isControlLabel>
          {t('tabSwitcher.emptyFolder')}
        </AppText>
      </View>
    </GroupedItem>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingLeft: 60, paddingRight: SCREEN_MARGIN }
});
