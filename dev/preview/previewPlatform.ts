import {subscribeToField} from '../fakes/fakeDevice';
import {createFakePlatform, type FakePlatform} from '../fakes/fakePlatform';
import {browserDocumentPicker, browserImagePicker} from './browserPickers';
import {localStorageStore, openBrowserFileStore} from './browserStores';

const OFFLINE_KEY = 'isOffline';

/** Returns the fake platform with the browser's pickers, and with storage that survives a reload. */
export async function createPreviewPlatform(): Promise<FakePlatform> {
  const platform = createFakePlatform({
    apiUrl: PREVIEW_API_URL,
    valueStore: localStorageStore,
    fileStore: await openBrowserFileStore(),
  });
  const {device} = platform;
  device.setState({
    isOnline: sessionStorage.getItem(OFFLINE_KEY) !== 'true',
    languageCode: navigator.language.slice(0, 2),
  });
  subscribeToField(device, 'isOnline', isOnline =>
    sessionStorage.setItem(OFFLINE_KEY, String(!isOnline)),
  );
  subscribeToField(device, 'reportedErrors', errors =>
    console.error(errors.at(-1)),
  );
  return {
    ...platform,
    imagePicker: browserImagePicker,
    documentPicker: browserDocumentPicker,
  };
}
