import { StyleSheet } from 'react-native';
import AppText from './AppText';

/** The heading above a group. Labels scroll over the gradient, so they use its text color. */
export default function SectionLabel({ style, ...textProps }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="gradientText"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 18, paddingBottom: 8 }
});
