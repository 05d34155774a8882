import {
  initialWindowMetrics,
  SafeAreaProvider as NativeSafeAreaProvider
} from 'react-native-safe-area-context';

/** With initial metrics, the first frame does not wait for a native measurement. */
export default function SafeAreaProvider(props) {
  return <NativeSafeAreaProvider initialMetrics={initialWindowMetrics} {...props} />;
}
