import { systemPrompt, trackSystemPrompt } from '../../platform/system-prompt';

it('is open while a prompt runs', async () => {
  expect(await trackSystemPrompt(systemPrompt.isOpen)).toBe(true);
});

it('is closed after a prompt rejects', async () => {
  const error = new Error('Missing activity');

  await expect(trackSystemPrompt(() => Promise.reject(error))).rejects.toBe(error);

  expect(systemPrompt.isOpen()).toBe(false);
});
