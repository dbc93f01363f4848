import i18next from 'i18next';
import 'intl-pluralrules';
import {initReactI18next} from 'react-i18next';
import en from '../../translations/en.json';
import zhHans from '../../translations/zh-Hans.json';
import type {Language} from './api/generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export async function initializeTranslations(
  language: Language,
): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, 'zh-Hans': {translation: zhHans}},
    // React Native renders strings as text, so HTML escaping would show its entities.
    interpolation: {escapeValue: false},
  });
}

export function getLanguage(): Language {
  return i18next.language === 'zh-Hans' ? 'zh-Hans' : 'en';
}
