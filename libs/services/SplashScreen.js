import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen up until `hide`, so that no empty frame shows while the store loads. */
export function preventAutoHide() {
  SplashScreen.preventAutoHideAsync();
}

export function hide() {
  SplashScreen.hide();
}
