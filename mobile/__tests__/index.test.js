import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'http://api.test' } } }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  deleteItemAsync: async () => {},
}));

// jest-expo has no mocks for the native modules of these packages.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));

it('starts on the language screen with the native adapters', async () => {
  require('../index');
  const [PhoneApp] = registerRootComponent.mock.lastCall;

  await renderAsync(<PhoneApp />);

  expect(await screen.findByText('Afaan Oromoo')).toBeOnTheScreen();
});
