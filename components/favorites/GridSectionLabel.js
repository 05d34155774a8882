import { StyleSheet, View } from 'react-native';
import SectionLabel from '../common/SectionLabel';

/** The heading of a section of tiles, or only the margin above it unless `isVisible`. */
export default function GridSectionLabel({ title, isVisible }) {
  if (!isVisible) return <View style={styles.margin} />;
  return <SectionLabel style={styles.label}>{title}</SectionLabel>;
}

const styles = StyleSheet.create({
  label: { paddingTop: 10, paddingBottom: 10 },
  margin: { height: 10 }
});
