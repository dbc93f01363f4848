import {createStore, type StoreApi} from 'zustand';
import type {
  BackgroundPermission,
  ForegroundPermission,
  LocationFailure,
  LocationService,
  PermissionService,
  PositionFix,
  PositionResult,
} from '../../src/platform/location';

export interface FakeLocationState {
  fix: PositionFix;
  /** Reported instead of `fix` when it is set. */
  failure: LocationFailure | undefined;
  foregroundPermission: ForegroundPermission;
  backgroundPermission: BackgroundPermission;
  /** The user's answer when the system asks for background location. */
  isBackgroundRequestAccepted: boolean;

  watchCount: number;
  backgroundRequestCount: number;
  settingsOpenCount: number;
  locationSettingsOpenCount: number;
  mapAppAddresses: string[];
}

export interface FakeLocationService
  extends LocationService, PermissionService {
  store: StoreApi<FakeLocationState>;
}

type CounterName = Extract<keyof FakeLocationState, `${string}Count`>;

export function createFakeLocationService(): FakeLocationService {
  const store = createStore<FakeLocationState>(() => ({
    fix: {lat: 39.745, lng: 116.765, accuracyM: 8},
    failure: undefined,
    foregroundPermission: 'precise',
    backgroundPermission: 'requestable',
    isBackgroundRequestAccepted: true,
    watchCount: 0,
    backgroundRequestCount: 0,
    settingsOpenCount: 0,
    locationSettingsOpenCount: 0,
    mapAppAddresses: [],
  }));

  function addToCounter(name: CounterName, increment: number): void {
    store.setState(state => ({[name]: state[name] + increment}));
  }

  function readPosition(): PositionResult {
    const {fix, failure} = store.getState();
    return failure ? {failure} : {fix};
  }

  return {
    store,
    getPosition: () => Promise.resolve(readPosition()),
    watchPosition(listener) {
      addToCounter('watchCount', 1);
      const firstResultTimer = setTimeout(() => listener(readPosition()), 0);
      const unsubscribe = store.subscribe((state, previous) => {
        if (state.fix !== previous.fix || state.failure !== previous.failure) {
          listener(readPosition());
        }
      });
      return () => {
        clearTimeout(firstResultTimer);
        unsubscribe();
        addToCounter('watchCount', -1);
      };
    },
    openMapApp(address) {
      store.setState(state => ({
        mapAppAddresses: [...state.mapAppAddresses, address],
      }));
      return Promise.resolve();
    },
    requestForegroundLocation: () =>
      Promise.resolve(store.getState().foregroundPermission),
    checkBackgroundLocation: () =>
      Promise.resolve(store.getState().backgroundPermission),
    requestBackgroundLocation() {
      const isAccepted = store.getState().isBackgroundRequestAccepted;
      addToCounter('backgroundRequestCount', 1);
      store.setState({
        backgroundPermission: isAccepted ? 'granted' : 'blocked',
      });
      return Promise.resolve(isAccepted);
    },
    openSettings() {
      addToCounter('settingsOpenCount', 1);
      return Promise.resolve();
    },
    openLocationSettings() {
      addToCounter('locationSettingsOpenCount', 1);
      return Promise.resolve();
    },
  };
}
