import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '../../../constants/languages';
import PrivacyScreen from '../../../screens/settings/privacy-screen';
import { renderScreen } from '../../support/render-screen';

it('has text for every topic', async () => {
  await renderScreen(PrivacyScreen);

  expect(screen.queryAllByText(/^settings\./)).toHaveLength(0);
});

it.each(LANGUAGES)('credits the sources of the area list in $code', async ({ code }) => {
  await renderScreen(PrivacyScreen, { language: code });

  expect(screen.getByText(/OpenStreetMap.*ODbL/)).toBeOnTheScreen();
  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});
