import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import FooterBackground from './FooterBackground';
import KeyboardSpacer from './KeyboardSpacer';
import ToastClearance from './ToastClearance';

/** A row of controls at the bottom of a screen, above the keyboard and the home indicator. */
export default function ScreenFooter({ children }) {
  const { horizontal } = useContentInsets();
  return (
    <View>
      <ToastClearance height={BUTTON_HEIGHT} />
      <FooterBackground />
      <View style={[styles.row, { paddingHorizontal: horizontal }]}>{children}</View>
      <KeyboardSpacer />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 4 }
});
