import { createInstance } from 'i18next';

import am from '../../mobile/locales/am.json';
import en from '../../mobile/locales/en.json';
import om from '../../mobile/locales/om.json';
import ti from '../../mobile/locales/ti.json';

const i18n = createInstance();

i18n.init({
  resources: {
    am: { translation: am },
    en: { translation: en },
    om: { translation: om },
    ti: { translation: ti },
  },
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => {
    throw new Error(`No translation has the key ${key}`);
  },
});

export const getTranslator = (language) => i18n.getFixedT(language);
