import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: findBestLanguageTag(Object.keys(resources))?.languageTag,
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});
