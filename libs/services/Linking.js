import { Linking } from 'react-native';

export function getInitialUrl() {
  return Linking.getInitialURL();
}

export function subscribeToUrls(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Rejects if no app handles `url`. canOpenURL would need every scheme listed in Info.plist. */
export function openUrl(url) {
  return Linking.openURL(url);
}

export function openSettings() {
  return Linking.openSettings();
}
