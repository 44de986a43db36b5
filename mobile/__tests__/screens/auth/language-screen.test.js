import AsyncStorage from '@react-native-async-storage/async-storage';

import LanguageScreen from '../../../screens/auth/language-screen';
import { getButton } from '../../support/interactions';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

it.each([
  ['አማርኛ', 'am'],
  ['Afaan Oromoo', 'om'],
  ['ትግርኛ', 'ti'],
  ['English', 'en'],
])('stores the choice of %s', async (name, expectedLanguage) => {
  const { user } = await renderScreen(LanguageScreen, { me: null, language: null });

  await user.press(getButton(name));

  const { state } = JSON.parse(await AsyncStorage.getItem('preferences'));
  expect(state.language).toBe(expectedLanguage);
});

it('returns to the screen that opened it', async () => {
  const { user } = await renderScreen(LanguageScreen, { me: null });

  await user.press(getButton('አማርኛ'));

  expect(getCurrentRoute().name).toBe('Previous');
});
