import { waitFor } from '@testing-library/react-native';

import { useLanguageSync } from '../../hooks/use-language-sync';
import { getRequestBodies } from '../support/mock-api';
import { renderScreen, setOnline } from '../support/render-screen';

const LanguageSync = () => {
  useLanguageSync();
  return null;
};

it('saves a language that was chosen offline when the network returns', async () => {
  await renderScreen(LanguageSync, { language: 'ti', isOnline: false });

  await setOnline(true);

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{ language: 'ti' }]));
});

it("sends nothing when the server has the device's language", async () => {
  await renderScreen(LanguageSync, { language: 'en' });

  expect(getRequestBodies('patch', '/me')).toEqual([]);
});
