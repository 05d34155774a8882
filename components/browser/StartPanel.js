import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useContentInsets from '../../hooks/useContentInsets';
import { getSpaceName } from '../../libs/format/SpaceName';
import AppText from '../common/AppText';
import SpaceBadge from '../spaces/SpaceBadge';
import StartContent from './StartContent';

/** The height that the title, two rows of favorites and the bar need below the top padding. */
const CONTENT_HEIGHT = 730;

export default function StartPanel({ space, onEditFavorites }) {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const { horizontal, isLandscape } = useContentInsets();
  const paddingTop = Math.max(isLandscape ? 12 : 36, height - CONTENT_HEIGHT);
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingTop, paddingHorizontal: horizontal }]}
    >
      <View style={isLandscape ? styles.landscapeHeader : styles.header}>
        <SpaceBadge space={space} size={isLandscape ? 44 : 60} />
        <AppText variant="largeTitle" numberOfLines={2} style={styles.name}>
          {getSpaceName(space, t)}
        </AppText>
      </View>
      <StartContent space={space} onEditFavorites={onEditFavorites} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  header: { gap: 16, paddingHorizontal: 4, paddingBottom: 44 },
  landscapeHeader: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  name: { flexShrink: 1 }
});
