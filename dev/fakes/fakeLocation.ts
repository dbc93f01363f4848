import {createStore, type StoreApi} from 'zustand';
import type {
  ForegroundPermission,
  LocationService,
  PermissionService,
  PositionFix,
} from '../../src/platform/location';
import {subscribeToField} from './fakeDevice';

interface FakeLocationState {
  fix: PositionFix;
  foregroundPermission: ForegroundPermission;
  settingsOpenCount: number;
}

export interface FakeLocationService
  extends LocationService, PermissionService {
  store: StoreApi<FakeLocationState>;
}

export function createFakeLocationService(): FakeLocationService {
  const store = createStore<FakeLocationState>(() => ({
    fix: {lat: 39.745, lng: 116.765, accuracyM: 8},
    foregroundPermission: 'precise',
    settingsOpenCount: 0,
  }));
  return {
    store,
    getPosition: () => Promise.resolve({fix: store.getState().fix}),
    watchPosition: listener =>
      subscribeToField(store, 'fix', fix => listener({fix})),
    requestForegroundLocation: () =>
      Promise.resolve(store.getState().foregroundPermission),
    openSettings() {
      store.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      }));
      return Promise.resolve();
    },
  };
}
