import { getLocales } from 'expo-localization';

import { getDeviceLanguage, i18n } from '../../locales';

const flattenTranslations = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );

const getEntries = (language) =>
  flattenTranslations(i18n.getResourceBundle(language, 'translation'));

const getKeys = (language) =>
  getEntries(language)
    .map(([key]) => key)
    .sort();

const getPlaceholdersByKey = (language) =>
  Object.fromEntries(
    getEntries(language).map(([key, text]) => [key, new Set(text.match(/{{.+?}}|<\w+>/g))]),
  );

describe.each(['am', 'om', 'ti'])('the %s translation', (language) => {
  it('has the same keys as English', () => {
    expect(getKeys(language)).toEqual(getKeys('en'));
  });

  it('has the same placeholders as English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });
});

describe('i18n', () => {
  const createAmharicInstance = (englishResources) => {
    const instance = i18n.cloneInstance({ lng: 'am', forkResourceStore: true, initAsync: false });
    instance.addResources('en', 'translation', englishResources);
    return instance;
  };

  it('falls back to English for a missing translation', () => {
    const instance = createAmharicInstance({ englishOnly: 'Only in English' });

    expect(instance.t('englishOnly')).toBe('Only in English');
  });

  it.each(["Ga'aa", 'A & <B>', '$t(common.save)'])('interpolates %s as typed', (name) => {
    const instance = createAmharicInstance({ greeting: 'Selam, {{name}}' });

    expect(instance.t('greeting', { name })).toBe(`Selam, ${name}`);
  });
});

describe('getDeviceLanguage', () => {
  it.each([
    [['om', 'en'], 'om'],
    [['fr', 'ti'], 'ti'],
    [['fr'], 'en'],
  ])('selects from %j the language %s', (languageCodes, expected) => {
    getLocales.mockReturnValueOnce(languageCodes.map((languageCode) => ({ languageCode })));

    expect(getDeviceLanguage()).toBe(expected);
  });
});
