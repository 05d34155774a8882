import { StyleSheet, Switch, View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import ListRow from './ListRow';

/** A row that toggles `isOn`. The whole row is the control, and the switch shows its state. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const theme = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      isMultiline
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} trackColor={{ false: theme.grabber, true: theme.color }} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
