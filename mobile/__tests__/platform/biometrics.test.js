import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { biometrics } from '../../platform/biometrics';
import { systemPrompt } from '../../platform/system-prompt';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LABELS = { promptMessage: 'Unlock Wabi', cancelLabel: 'Cancel' };

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET));

it('prompts on a device with only a passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate(LABELS);

  expect(authenticateAsync).toHaveBeenCalledWith(LABELS);
});

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
])('maps the result %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticate(LABELS)).toBe(expected);
});

it('reports a device whose screen lock was removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await biometrics.authenticate(LABELS)).toBe('unavailable');
});

it('counts its prompt as a system prompt', async () => {
  authenticateAsync.mockImplementation(async () => ({ success: systemPrompt.isOpen() }));

  expect(await biometrics.authenticate(LABELS)).toBe('success');
});
