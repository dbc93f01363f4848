import i18next from 'i18next';
import type {ColorScheme} from '../constants/colors';
import {getPlatform} from '../platform/appPlatform';
import type {Language} from '../services/api/generated';
import {createPersistedStore} from './persistedStore';

export type LanguageSetting = Language | 'system';
export type AppearanceSetting = ColorScheme | 'system';

interface SettingsState {
  language: LanguageSetting;
  appearance: AppearanceSetting;
}

export const useSettingsStore = createPersistedStore<SettingsState>(
  'settings',
  {
    language: 'system',
    appearance: 'system',
  },
);

export function resolveLanguage(setting: LanguageSetting): Language {
  if (setting !== 'system') {
    return setting;
  }
  const supportedCode = getPlatform()
    .locale.getLanguageCodes()
    .find(code => code === 'en' || code === 'zh');
  return supportedCode === 'zh' ? 'zh-Hans' : 'en';
}

export async function setLanguage(language: LanguageSetting): Promise<void> {
  await i18next.changeLanguage(resolveLanguage(language));
  await useSettingsStore.saveState({language});
}

export async function setAppearance(
  appearance: AppearanceSetting,
): Promise<void> {
  getPlatform().appearance.setColorScheme(appearance);
  await useSettingsStore.saveState({appearance});
}
