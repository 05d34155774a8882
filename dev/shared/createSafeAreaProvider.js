import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export default function createSafeAreaProvider({ width, height, insets }) {
  const frame = { x: 0, y: 0, width, height };
  return function SafeAreaProvider({ children }) {
    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
