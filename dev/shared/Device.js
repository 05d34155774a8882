const KEYBOARD_DURATION = 250;
const QUERY_PATTERN = /^(subscribe|uses|get(AppState|LanguageTags|FaviconUri))/;

function createSignal(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }
  return {
    subscribe,
    subscribeAndReport(listener) {
      listener(value);
      return subscribe(listener);
    },
    getValue: () => value,
    emitValue(nextValue) {
      value = nextValue;
      [...listeners].forEach((listener) => listener(value));
    }
  };
}

/** The services that report device state, and the controls that change that state. */
export function createDevice({
  initialUrl = null,
  languageTags = ['en-US'],
  uses24HourClock = false,
  isReduceMotionEnabled = false,
  isScreenReaderEnabled = false
}) {
  const appState = createSignal('active');
  const memoryWarnings = createSignal();
  const connectivity = createSignal(true);
  const keyboard = createSignal();
  const reduceMotion = createSignal(isReduceMotionEnabled);
  const screenReader = createSignal(isScreenReaderEnabled);
  const incomingUrls = createSignal();

  const services = {
    lifecycle: {
      getAppState: appState.getValue,
      subscribeToAppState: appState.subscribe,
      subscribeToMemoryWarnings: memoryWarnings.subscribe
    },
    network: { subscribeToConnectivity: connectivity.subscribe },
    keyboard: { subscribeToHeight: keyboard.subscribe },
    accessibility: {
      subscribeToReduceMotion: reduceMotion.subscribeAndReport,
      subscribeToScreenReader: screenReader.subscribeAndReport,
      announce() {}
    },
    linking: { getInitialUrl: async () => initialUrl, subscribeToUrls: incomingUrls.subscribe },
    localization: { getLanguageTags: () => languageTags, uses24HourClock: () => uses24HourClock },
    haptics: { playLightImpact() {} },
    splashScreen: { hide() {} }
  };

  const controls = {
    setAppState: appState.emitValue,
    sendMemoryWarning: () => memoryWarnings.emitValue(),
    setConnected: connectivity.emitValue,
    setKeyboardHeight: (height) => keyboard.emitValue({ height, duration: KEYBOARD_DURATION }),
    setReduceMotion: reduceMotion.emitValue,
    setScreenReader: screenReader.emitValue,
    sendUrl: incomingUrls.emitValue
  };

  return { services, controls };
}

/** Builds the result of `files.pickFile()`. */
export function createPickedFile({ name, text, size = new TextEncoder().encode(text).length }) {
  return { name, size, readText: async () => text, release() {} };
}

/**
 * Wraps every command of `services` so that `onCall({ name, parameters })` runs before it.
 * If `onCall` returns a value, the command does not run and that value is its result.
 */
export function observeCalls(services, onCall) {
  const mapValues = (object, mapValue) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

  return mapValues(services, (service, serviceName) =>
    mapValues(service, (member, memberName) => {
      if (typeof member !== 'function' || QUERY_PATTERN.test(memberName)) return member;
      return (...parameters) =>
        onCall({ name: `${serviceName}.${memberName}`, parameters }) ?? member(...parameters);
    })
  );
}
