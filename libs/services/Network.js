import { addNetworkStateListener } from 'expo-network';

export function subscribeToConnectivity(listener) {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
  return () => subscription.remove();
}
