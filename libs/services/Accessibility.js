import { AccessibilityInfo } from 'react-native';

function subscribeToSetting(eventName, readSetting, listener) {
  let needsInitialValue = true;
  const subscription = AccessibilityInfo.addEventListener(eventName, (isEnabled) => {
    needsInitialValue = false;
    listener(isEnabled);
  });
  readSetting().then((isEnabled) => {
    if (needsInitialValue) listener(isEnabled);
  });
  return () => {
    needsInitialValue = false;
    subscription.remove();
  };
}

export function subscribeToReduceMotion(listener) {
  return subscribeToSetting(
    'reduceMotionChanged',
    AccessibilityInfo.isReduceMotionEnabled,
    listener
  );
}

export function subscribeToScreenReader(listener) {
  return subscribeToSetting(
    'screenReaderChanged',
    AccessibilityInfo.isScreenReaderEnabled,
    listener
  );
}

/** Queued, because VoiceOver drops an announcement that coincides with a focus change. */
export function announce(text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
