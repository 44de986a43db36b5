import * as SecureStore from 'expo-secure-store';

import { secureStore } from '../../platform/secure-store';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

it('keeps a value out of backups that are restored to another phone', async () => {
  await secureStore.setItem('token', 'secret-token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret-token', {
    keychainAccessible: 'this-device-only',
  });
});
