import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import am from './am.json';
import en from './en.json';
import om from './om.json';
import ti from './ti.json';
import { FALLBACK_LANGUAGE } from '../constants/languages';

const resources = {
  am: { translation: am },
  en: { translation: en },
  om: { translation: om },
  ti: { translation: ti },
};

/** Returns the first of the device's preferred languages that the app is translated into. */
export const getDeviceLanguage = () =>
  getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ??
  FALLBACK_LANGUAGE;

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  // React Native renders no HTML, so escaping would show the name Ga'aa as Ga&#39;aa.
  interpolation: { escapeValue: false },
});
