import { StyleSheet, View } from 'react-native';
import IconBadge from '../common/IconBadge';

/** Marks a tile whose tap opens its menu. */
export default function OptionsBadge() {
  return (
    <View style={styles.badge}>
      <IconBadge
        iconName="ellipsis-horizontal"
        size={24}
        color="onAccent"
        background="accent"
        isRound
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -6, right: -6 } });
