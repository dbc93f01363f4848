import {API_URL, SENTRY_DSN} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {AppPlatform} from '../appPlatform';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {documentPicker} from './documentPicker';
import {fileStorage} from './fileStorage';
import {imagePicker} from './imagePicker';
import {locationService} from './location';
import {
  DialogDateTimePicker,
  InlineDateTimePicker,
} from './NativeDateTimePicker';
import {NativeGradient} from './NativeGradient';
import {NativeMapView} from './NativeMapView';
import {notificationService} from './notifications';
import {permissionService} from './permissions';
import {appStateSource, shareSheet, systemAppearance} from './system';
import {tokenStorage} from './tokenStorage';

const apiUrl = API_URL.replace(/\/$/, '');
const isAndroid = Platform.OS === 'android';

export const nativePlatform: Omit<AppPlatform, 'push'> = {
  apiUrl,
  crashReporter: createCrashReporter(SENTRY_DSN),
  tokenStorage,
  keyValueStorage: createAsyncStorage('loftline'),
  fileStorage,
  connectivity: createConnectivity(apiUrl),
  appState: appStateSource,
  clock: {getTimeMs: () => Date.now()},
  locale: {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  },
  appearance: systemAppearance,
  screenLock: {
    setKeepAwake: isAwake =>
      isAwake ? activateKeepAwake() : deactivateKeepAwake(),
  },
  location: locationService,
  permissions: permissionService,
  notifications: notificationService,
  imagePicker,
  documentPicker,
  shareSheet,
  SafeAreaProvider,
  MapView: NativeMapView,
  Gradient: NativeGradient,
  DateTimePicker: isAndroid ? DialogDateTimePicker : InlineDateTimePicker,
  dateTimePickerPresentation: isAndroid ? 'dialog' : 'inline',
};
