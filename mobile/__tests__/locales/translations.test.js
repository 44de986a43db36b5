import { getLocales } from 'expo-localization';

import openApiDocument from '../../../server/openapi.json';
import { getDeviceLanguage, i18n } from '../../locales';
import { findKeyReferences } from '../support/translation-keys';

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

// In these languages, 0 selects the plural category `one`.
describe.each(['am', 'ti'])('the %s plural forms', (language) => {
  it('contain the count in _one wherever _other contains it', () => {
    const getKeysWithCount = (suffix) =>
      getEntries(language)
        .filter(([key, text]) => key.endsWith(suffix) && text.includes('{{count}}'))
        .map(([key]) => key.replace(suffix, ''));

    expect(getKeysWithCount('_one')).toEqual(getKeysWithCount('_other'));
  });

  it('show 0 for zero reviews', () => {
    expect(i18n.t('profile.detail.reviewCount', { lng: language, count: 0 })).toMatch(/^0 /);
  });
});

describe.each(['am', 'en', 'om', 'ti'])('text in %s that names a label', (language) => {
  it.each([
    ['profile.schedule.partialHint', 'profile.schedule.exactTimes'],
    ['safety.sent.steps.result', 'safety.title'],
    ['settings.deletion.groups.kept.messages', 'common.deletedUser'],
  ])('has %s quote %s exactly', (textKey, labelKey) => {
    const t = i18n.getFixedT(language);

    expect(t(textKey)).toContain(t(labelKey));
  });
});

describe('the translation keys', () => {
  const areaNames = Object.keys(i18n.getResourceBundle('en', 'translation'));
  const { literalKeys, keyPrefixes } = findKeyReferences(areaNames);
  const keys = getKeys('en').map((key) => key.replace(/_(zero|one|other)$/, ''));

  it('include each key that the code uses', () => {
    expect(literalKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('are all used by the code', () => {
    const isUsed = (key) =>
      literalKeys.includes(key) || keyPrefixes.some((prefix) => key.startsWith(prefix));

    expect(keys.filter((key) => !isUsed(key))).toEqual([]);
  });

  it("include each of the server's error codes", () => {
    const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

    expect(errorCodes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
  });

  it("include a title and a message for each of the server's rejection reasons", () => {
    const reasonKeys = openApiDocument.components.schemas.RejectionReason.enum.flatMap((reason) => [
      `verification.reasons.${reason}.title`,
      `verification.reasons.${reason}.message`,
    ]);

    expect(reasonKeys.filter((key) => !keys.includes(key))).toEqual([]);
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

  it.each(["Ga'aa", 'A & <B>', '$t(common.continue)'])('interpolates %s as typed', (name) => {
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
