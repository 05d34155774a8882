import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

/** A `SectionLabel` for a `RowList`. Its row has a fixed height, so it shrinks instead of wrapping. */
export default function RowLabel({ children }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="gradientText"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginHorizontal: 4, marginTop: 18 } });
