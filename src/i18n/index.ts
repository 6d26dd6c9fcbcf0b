import { createInstance } from 'i18next';
import { findBestLanguageTag } from 'react-native-localize';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

const i18n = createInstance();

i18n.init({
  resources,
  lng: findBestLanguageTag(Object.keys(resources))?.languageTag,
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

/** The language is chosen once, at launch. */
export const t = i18n.getFixedT(null, 'translation');
