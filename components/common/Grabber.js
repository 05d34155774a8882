import { StyleSheet, View } from 'react-native';
import useTheme from '../../hooks/useTheme';

export default function Grabber() {
  const theme = useTheme();
  return <View style={[styles.grabber, { backgroundColor: theme.grabber }]} />;
}

const styles = StyleSheet.create({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    marginTop: 7,
    marginBottom: 10
  }
});
