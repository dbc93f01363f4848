import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as permissionsLibrary from 'react-native-permissions';
import {permissionService} from '../../src/platform/native/permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(permissionsLibrary);
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  it('requests When In Use, then full accuracy', async () => {
    library.request.mockResolvedValue('granted');

    await permissionService.requestForegroundLocation();

    expect(library.request.mock.calls).toEqual([
      ['ios.permission.LOCATION_WHEN_IN_USE'],
    ]);
    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'PreciseLocation',
    });
  });

  it.each([
    ['full', 'precise'],
    ['reduced', 'approximate'],
  ] as const)('reports %s accuracy as %s', async (accuracy, expected) => {
    library.request.mockResolvedValue('granted');
    library.requestLocationAccuracy.mockResolvedValue(accuracy);

    expect(await permissionService.requestForegroundLocation()).toBe(expected);
  });

  it.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'servicesOff'],
  ] as const)(
    'reports the authorization %s as %s',
    async (authorization, expected) => {
      library.request.mockResolvedValue('blocked');
      jest
        .mocked(Geolocation.requestAuthorization)
        .mockResolvedValue(authorization);

      expect(await permissionService.requestForegroundLocation()).toBe(
        expected,
      );
    },
  );

  it("opens the app's settings for the location switch", async () => {
    await permissionService.openLocationSettings();

    expect(library.openSettings).toHaveBeenCalledWith('application');
  });
}

if (Platform.OS === 'android') {
  it('requests fine and coarse location together, without the background', async () => {
    await permissionService.requestForegroundLocation();

    expect(library.requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
  });

  it.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'denied'],
  ] as const)(
    'reports fine %s and coarse %s as %s',
    async (fineStatus, coarseStatus, expected) => {
      library.requestMultiple.mockResolvedValue({
        [FINE]: fineStatus,
        [COARSE]: coarseStatus,
      });

      expect(await permissionService.requestForegroundLocation()).toBe(
        expected,
      );
    },
  );

  it("opens the system's location page for the location switch", async () => {
    await permissionService.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
}

it('requests the background permission on its own', async () => {
  await permissionService.requestBackgroundLocation();

  expect(library.request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.LOCATION_ALWAYS',
      android: 'android.permission.ACCESS_BACKGROUND_LOCATION',
    }),
  );
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', Platform.select({ios: 'blocked', android: 'granted'})],
] as const)(
  'reports the background status %s as %s',
  async (status, expected) => {
    library.check.mockResolvedValue(status);

    expect(await permissionService.checkBackgroundLocation()).toBe(expected);
  },
);

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
] as const)(
  'reports the background answer %s as %s',
  async (status, expected) => {
    library.request.mockResolvedValue(status);

    expect(await permissionService.requestBackgroundLocation()).toBe(expected);
  },
);
