import { AppState } from 'react-native';

/** React Native also reports 'unknown', during launch. */
function normalizeAppState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function getAppState() {
  return normalizeAppState(AppState.currentState);
}

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(normalizeAppState(state))
  );
  return () => subscription.remove();
}

export function subscribeToMemoryWarnings(listener) {
  const subscription = AppState.addEventListener('memoryWarning', () => listener());
  return () => subscription.remove();
}
