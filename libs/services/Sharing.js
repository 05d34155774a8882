import { Share, TurboModuleRegistry } from 'react-native';

export async function shareUrl(url) {
  await Share.share({ url });
}

/** No sharing library can close its sheet, so the web view's patched module does. */
export function dismissShareSheet() {
  TurboModuleRegistry.getEnforcing('RNCWebViewModule').dismissShareSheet();
}
