import type {AppPlatform} from '../../src/platform/appPlatform';
import {
  createFakeDevice,
  subscribeToField,
  type FakeDevice,
} from './fakeDevice';
import {
  createFakeLocationService,
  type FakeLocationService,
} from './fakeLocation';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from './fakeNotifications';
import {createFakePickers, type FakePickers} from './fakePickers';
import {createFakePushService, type FakePushService} from './fakePush';
import {
  createFakeFileStorage,
  createFakeKeyValueStorage,
  createFakeTokenStorage,
  type StringStore,
} from './fakeStorage';
import {
  FakeDateTimePicker,
  FakeGradient,
  FakeSafeAreaProvider,
} from './fakeViews';
import {FakeMapView} from './map/FakeMapView';

export interface FakePlatform extends AppPlatform {
  device: FakeDevice;
  pickers: FakePickers;
  location: FakeLocationService;
  notifications: FakeNotificationService;
  push: FakePushService;
}

interface FakePlatformOptions {
  apiUrl: string;
  valueStore?: StringStore;
  fileStore?: StringStore;
}

export function createFakePlatform({
  apiUrl,
  valueStore = new Map(),
  fileStore = new Map(),
}: FakePlatformOptions): FakePlatform {
  const device = createFakeDevice();
  const keyValueStorage = createFakeKeyValueStorage(valueStore);
  const location = createFakeLocationService();
  const pickers = createFakePickers();
  return {
    apiUrl,
    device,
    pickers,
    keyValueStorage,
    tokenStorage: createFakeTokenStorage(keyValueStorage),
    fileStorage: createFakeFileStorage(fileStore),
    connectivity: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return subscribeToField(device, 'isOnline', listener);
      },
    },
    appState: {
      isForeground: () => device.getState().isForeground,
      subscribe: listener => subscribeToField(device, 'isForeground', listener),
    },
    clock: {getTimeMs: () => Date.now() + device.getState().clockOffsetMs},
    locale: {getLanguageCodes: () => [device.getState().languageCode]},
    appearance: {setColorScheme: () => undefined},
    screenLock: {
      setKeepAwake: isScreenAwake => device.setState({isScreenAwake}),
    },
    location,
    permissions: location,
    notifications: createFakeNotificationService(),
    push: createFakePushService(),
    imagePicker: pickers,
    documentPicker: pickers,
    shareSheet: {
      shareText(text) {
        device.setState(state => ({sharedTexts: [...state.sharedTexts, text]}));
        return Promise.resolve();
      },
    },
    crashReporter: {
      setUserId: crashUserId => device.setState({crashUserId}),
      reportError: error =>
        device.setState(state => ({
          reportedErrors: [...state.reportedErrors, error],
        })),
    },
    SafeAreaProvider: FakeSafeAreaProvider,
    MapView: props => <FakeMapView device={device} {...props} />,
    Gradient: FakeGradient,
    DateTimePicker: FakeDateTimePicker,
    dateTimePickerPresentation: 'inline',
  };
}
