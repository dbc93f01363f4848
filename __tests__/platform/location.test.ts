import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {locationService} from '../../src/platform/native/location';

// The package's index stays real, so the error codes are the library's own.
jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);
const COORDS = {
  latitude: 39.7,
  longitude: 116.7,
  accuracy: 6,
  altitude: 0,
  heading: 92,
  speed: 14,
};

beforeEach(() => jest.clearAllMocks());

function readPosition(fields: object) {
  geolocation.getCurrentPosition.mockImplementation(handleSuccess =>
    handleSuccess({coords: {...COORDS, ...fields}, timestamp: 0}),
  );
  return locationService.getPosition();
}

function readFailure(code: number, message = '') {
  geolocation.getCurrentPosition.mockImplementation(
    (_handleSuccess, handleError) => handleError?.({code, message}),
  );
  return locationService.getPosition();
}

it('limits the wait for a single fix and its age', async () => {
  await readPosition({});

  expect(geolocation.getCurrentPosition.mock.lastCall?.[2]).toMatchObject({
    timeout: 20_000,
    maximumAge: 10_000,
  });
});

it.each([{speed: 1}, {speed: -1}, {heading: -1}, {heading: 0}])(
  'omits the heading for %o',
  async fields => {
    expect(await readPosition(fields)).toEqual({
      fix: {lat: 39.7, lng: 116.7, accuracyM: 6},
    });
  },
);

it('reports a negative accuracy as unavailable', async () => {
  expect(await readPosition({accuracy: -1})).toEqual({failure: 'unavailable'});
});

it.each([
  [1, 'permissionDenied'],
  [2, Platform.select({android: 'servicesOff', ios: 'unavailable'})],
  [3, 'unavailable'],
  [4, 'unavailable'],
  [5, 'servicesOff'],
  [-1, 'unavailable'],
])('maps error code %d to %s', async (code, failure) => {
  expect(await readFailure(code)).toEqual({failure});
});

it('recognizes the iOS message for disabled location services', async () => {
  expect(await readFailure(2, 'Location service is turned off')).toEqual({
    failure: 'servicesOff',
  });
});

it('watches at navigation accuracy, without a distance filter or a dialog', () => {
  locationService.watchPosition(jest.fn());

  expect(geolocation.watchPosition.mock.lastCall?.[2]).toEqual({
    accuracy: {android: 'high', ios: 'bestForNavigation'},
    distanceFilter: 0,
    interval: 2000,
    fastestInterval: 1000,
    showsBackgroundLocationIndicator: true,
    forceRequestLocation: true,
    showLocationDialog: false,
  });
});

it('converts each watched position', () => {
  const listener = jest.fn();
  locationService.watchPosition(listener);

  geolocation.watchPosition.mock.lastCall?.[0]({coords: COORDS, timestamp: 0});

  expect(listener).toHaveBeenCalledWith({
    fix: {lat: 39.7, lng: 116.7, accuracyM: 6, headingDeg: 92},
  });
});

it('clears the first watch, whose id is 0', () => {
  const unsubscribe = locationService.watchPosition(jest.fn());

  unsubscribe();

  expect(geolocation.clearWatch).toHaveBeenCalledWith(0);
});

it("passes an encoded address to the platform's map app", async () => {
  await locationService.openMapApp('A&B #1 路', {lat: 39.8, lng: 116.8});

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=A%26B%20%231%20%E8%B7%AF&sll=39.8,116.8',
      android: 'geo:39.8,116.8?q=A%26B%20%231%20%E8%B7%AF',
    }),
  );
});
