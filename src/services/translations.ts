import i18next from 'i18next';
import 'intl-pluralrules';
import {initReactI18next} from 'react-i18next';
import en from '../../translations/en.json';
import zhHans from '../../translations/zh-Hans.json';
import importsEn from '../../translations/fragments/imports.en.json';
import importsZhHans from '../../translations/fragments/imports.zh-Hans.json';
import resultsEn from '../../translations/fragments/results.en.json';
import resultsZhHans from '../../translations/fragments/results.zh-Hans.json';
import consoleEn from '../../translations/fragments/console.en.json';
import consoleZhHans from '../../translations/fragments/console.zh-Hans.json';
import birdsEn from '../../translations/fragments/birds.en.json';
import birdsZhHans from '../../translations/fragments/birds.zh-Hans.json';
import organizersEn from '../../translations/fragments/organizers.en.json';
import organizersZhHans from '../../translations/fragments/organizers.zh-Hans.json';
import weatherEn from '../../translations/fragments/weather.en.json';
import weatherZhHans from '../../translations/fragments/weather.zh-Hans.json';
import feedEn from '../../translations/fragments/feed.en.json';
import feedZhHans from '../../translations/fragments/feed.zh-Hans.json';
import navigationEn from '../../translations/fragments/navigation.en.json';
import navigationZhHans from '../../translations/fragments/navigation.zh-Hans.json';
import type {Language} from './api/generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof en &
        typeof importsEn &
        typeof resultsEn &
        typeof consoleEn &
        typeof birdsEn &
        typeof organizersEn &
        typeof weatherEn &
        typeof feedEn &
        typeof navigationEn;
    };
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
  for (const fragment of [
    importsEn,
    resultsEn,
    consoleEn,
    birdsEn,
    organizersEn,
    weatherEn,
    feedEn,
    navigationEn,
  ]) {
    i18next.addResourceBundle('en', 'translation', fragment, true);
  }
  for (const fragment of [
    importsZhHans,
    resultsZhHans,
    consoleZhHans,
    birdsZhHans,
    organizersZhHans,
    weatherZhHans,
    feedZhHans,
    navigationZhHans,
  ]) {
    i18next.addResourceBundle('zh-Hans', 'translation', fragment, true);
  }
}

export function getLanguage(): Language {
  return i18next.language === 'zh-Hans' ? 'zh-Hans' : 'en';
}
