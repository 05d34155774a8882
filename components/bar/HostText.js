import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

/** A host on one line. It is truncated from the left, since its end names the site. */
export default function HostText(textProps) {
  return (
    <AppText
      testID="host"
      numberOfLines={1}
      ellipsizeMode="head"
      isControlLabel
      style={styles.host}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ host: { flexShrink: 1 } });
