import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { authenticateAsync } from 'expo-local-authentication';
import { AccessibilityInfo, Platform } from 'react-native';

import appConfig from '../../../app.json';
import { APP_ICONS } from '../../../constants/SettingOptions';
import { subscribeToReduceMotion } from '../../../libs/services/Accessibility';
import { setAppIcon } from '../../../libs/services/AppIcon';
import { authenticate } from '../../../libs/services/Authentication';
import { createWebEngine } from '../../../libs/services/WebEngine';

jest.mock('expo-alternate-app-icons', () => ({ setAlternateAppIcon: jest.fn() }));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('createWebEngine', () => {
  it('is not patched when the native module lacks removeDataStore', () => {
    expect(createWebEngine({ isFileUploadSupported: jest.fn() }).isPatched).toBe(false);
  });

  it('is patched when the native module has removeDataStore', () => {
    expect(createWebEngine({ removeDataStore: jest.fn() }).isPatched).toBe(true);
  });

  it.each([
    ['18.3.1', 'Version/18.3 Safari/604.1'],
    ['26', 'Version/26.0 Safari/604.1']
  ])('identifies iOS %s as %s', (systemVersion, expectedName) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
    expect(createWebEngine({}).applicationNameForUserAgent).toBe(expectedName);
  });
});

describe('setAppIcon', () => {
  it('selects the primary icon and then the alternates of app.json', async () => {
    const [, alternates] = appConfig.expo.plugins.find(
      ([name]) => name === 'expo-alternate-app-icons'
    );
    await Promise.all(APP_ICONS.map(setAppIcon));
    expect(setAlternateAppIcon.mock.calls.flat()).toEqual([
      null,
      ...alternates.map(({ name }) => name)
    ]);
  });

  it('rejects when iOS refuses the change', async () => {
    setAlternateAppIcon.mockRejectedValueOnce(new Error('refused'));
    await expect(setAppIcon('icon3')).rejects.toThrow('refused');
  });
});

describe('authenticate', () => {
  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'cancelled'],
    [{ success: false, error: 'not_available' }, 'cancelled'],
    [{ success: false, error: 'passcode_not_set' }, 'unavailable']
  ])('maps %j to %s', async (nativeResult, expectedResult) => {
    authenticateAsync.mockResolvedValueOnce(nativeResult);
    expect(await authenticate('Unlock Work')).toBe(expectedResult);
  });
});

describe('subscribeToReduceMotion', () => {
  const listener = jest.fn();
  let initialValue;
  beforeEach(() => {
    initialValue = Promise.resolve(true);
    AccessibilityInfo.isReduceMotionEnabled.mockReturnValue(initialValue);
  });

  it('reports the current value', async () => {
    subscribeToReduceMotion(listener);
    await initialValue;
    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('does not overwrite a change with the older initial value', async () => {
    subscribeToReduceMotion(listener);
    const [, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;
    emitChange(false);
    await initialValue;
    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('reports nothing after unsubscribing', async () => {
    subscribeToReduceMotion(listener)();
    await initialValue;
    expect(listener).not.toHaveBeenCalled();
  });
});
