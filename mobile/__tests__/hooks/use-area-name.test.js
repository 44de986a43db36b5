import { renderHook } from '@testing-library/react-native';

import { AREAS } from '../../constants/areas';
import { useAreaName } from '../../hooks/use-area-name';
import { i18n } from '../../locales';
import en from '../../locales/en.json';

describe('useAreaName', () => {
  it.each([
    ['am', 'Nifas Silk-Lafto', 'ንፋስ ስልክ ላፍቶ'],
    ['om', 'Bole', 'Boolee'],
    ['ti', 'Mekelle', 'መቐለ'],
    ['am', 'St. Mary: block 4', 'St. Mary: block 4'],
  ])('in %s shows %s as %s', async (language, areaName, expected) => {
    await i18n.changeLanguage(language);

    const { result } = renderHook(useAreaName);

    expect(result.current(areaName)).toBe(expected);
  });

  it('has a translation key for each listed area', () => {
    expect(Object.keys(en.areas)).toEqual(AREAS.map(({ name }) => name));
  });
});
