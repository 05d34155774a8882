import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';

/** The title of a sheet. With `leading` it is the compact header of an item, such as a page. */
export default function SheetHeader({ title, message, leading, trailing }) {
  const isCompact = Boolean(leading);
  useAnnouncement(title);
  return (
    <View style={[styles.header, !isCompact && styles.largeHeader]}>
      {leading}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'body' : 'heading'}
          weight={isCompact ? 'semibold' : undefined}
          numberOfLines={isCompact ? 1 : 2}
        >
          {title}
        </AppText>
        {message ? (
          <AppText
            variant="subtitle"
            color="secondaryText"
            numberOfLines={isCompact ? 1 : 3}
            ellipsizeMode={isCompact ? 'head' : 'tail'}
            isControlLabel
          >
            {message}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 2, paddingBottom: 12 },
  largeHeader: { paddingHorizontal: 4, paddingTop: 4 },
  text: { flex: 1 }
});
