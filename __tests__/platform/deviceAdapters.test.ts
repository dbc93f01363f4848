import * as netInfo from '@react-native-community/netinfo';
import * as sentry from '@sentry/react-native';
import {Appearance, AppState} from 'react-native';
import * as keychain from 'react-native-keychain';
import {createConnectivity} from '../../src/platform/native/connectivity';
import {createCrashReporter} from '../../src/platform/native/crashReporter';
import {
  appStateSource,
  systemAppearance,
} from '../../src/platform/native/system';
import {tokenStorage} from '../../src/platform/native/tokenStorage';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('tokenStorage', () => {
  it('keeps the token on this device and readable in the background', async () => {
    await tokenStorage.writeToken('secret');

    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      'token',
      'secret',
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      }),
    );
  });

  it('returns null for a missing item', async () => {
    jest.mocked(keychain.getGenericPassword).mockResolvedValue(false);

    expect(await tokenStorage.readToken()).toBeNull();
  });
});

describe('connectivity', () => {
  it('probes the API on both platforms', () => {
    createConnectivity('https://api.example.com');

    expect(netInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://api.example.com/health',
        useNativeReachability: false,
      }),
    );
  });

  it.each([
    [{isConnected: true, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: false}, false],
    [{isConnected: false, isInternetReachable: null}, false],
  ])('maps %j to isOnline %s', (state, expected) => {
    const listener = jest.fn();
    createConnectivity('https://api.example.com').subscribe(listener);

    jest.mocked(netInfo.addEventListener).mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('crashReporter', () => {
  it('turns off personal data and breadcrumbs', () => {
    createCrashReporter('https://key@sentry.example.com/1');

    expect(sentry.init).toHaveBeenLastCalledWith(
      expect.objectContaining({
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        enableNetworkBreadcrumbs: false,
      }),
    );
  });

  it('is disabled without a DSN', () => {
    createCrashReporter('');

    expect(sentry.init).toHaveBeenLastCalledWith(
      expect.objectContaining({enabled: false}),
    );
  });

  it('identifies the user by id alone', () => {
    createCrashReporter('').setUserId('user-1');

    expect(sentry.setUser).toHaveBeenCalledWith({id: 'user-1'});
  });
});

describe('appStateSource', () => {
  it.each([
    ['inactive', true],
    ['background', false],
  ])('maps "%s" to isForeground %s', (state, expected) => {
    const listener = jest.fn();
    appStateSource.subscribe(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('systemAppearance', () => {
  it('removes the override for the system setting', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemAppearance.setColorScheme('system');

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  });
});
