import {focusManager, onlineManager} from '@tanstack/react-query';
import {t} from 'i18next';
import {z} from 'zod';
import {setPlatform, type AppPlatform} from '../platform/appPlatform';
import {configureApiClient} from '../services/api/configureApiClient';
import {describeValidationIssue} from '../services/errorMessages';
import {restoreQueryCache} from '../services/queryCachePersistence';
import {showToast} from '../services/toast';
import {initializeTranslations} from '../services/translations';
import {restorePersistedStores} from './restorePersistedStores';
import {
  clearSession,
  getToken,
  getUserId,
  restoreSession,
} from './sessionStore';
import {resolveLanguage, useSettingsStore} from './settingsStore';

/** Connects the services to `platform` and restores the stored state. It makes no network request. */
export async function initializeApp(platform: AppPlatform): Promise<void> {
  setPlatform(platform);
  configureApiClient({
    apiUrl: platform.apiUrl,
    getToken,
    handleUnauthorized() {
      showToast({message: t('errors.unauthorized'), tone: 'error'});
      void clearSession();
    },
  });
  onlineManager.setEventListener(setOnline =>
    platform.connectivity.subscribe(setOnline),
  );
  focusManager.setEventListener(setFocused =>
    platform.appState.subscribe(setFocused),
  );
  z.config({customError: describeValidationIssue});

  await restorePersistedStores();
  const {language, appearance} = useSettingsStore.getState();
  platform.appearance.setColorScheme(appearance);
  await initializeTranslations(resolveLanguage(language));
  await restoreSession();
  await restoreQueryCache(getUserId());
}
