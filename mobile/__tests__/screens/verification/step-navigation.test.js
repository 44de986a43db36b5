import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { navigationRef } from '../../../navigation/navigation-ref';
import { getButton, pressButton } from '../../support/interactions';
import {
  completeCardStep,
  completeIdentityStep,
  completeSteps,
  enterIdNumber,
  findIdNumberInput,
  giveConsent,
  renderVerification,
} from '../../support/render-verification';
import { createStatus } from '../../support/verification-factories';

const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

itOnAndroid.each([true, false])(
  "returns to the previous step on Android's back button (canGoBack: %s)",
  async (canGoBack) => {
    await renderVerification(createStatus(), { canGoBack });
    await giveConsent();
    await completeIdentityStep();
    await completeCardStep();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Is the photo clear?')).toBeOnTheScreen();
  },
);

it('keeps the number on the way back to step 1', async () => {
  await renderVerification();
  await giveConsent();
  await completeIdentityStep();

  await pressButton('Back');

  expect(await findIdNumberInput()).toHaveDisplayValue('4821 7305 1946');
});

it('leaves an empty step 1 without a question', async () => {
  await renderVerification();
  await giveConsent();

  await pressButton('Back');

  expect(screen.getByText('Show that it is you')).toBeOnTheScreen();
});

it('asks before it discards a typed number', async () => {
  await renderVerification();
  await giveConsent();
  await enterIdNumber('4821');

  await pressButton('Back');

  expect(screen.getByText('Stop the ID check?')).toBeOnTheScreen();
});

it('returns to the summary after a correction', async () => {
  await renderVerification();
  await completeSteps();

  await pressButton(/4821 7305 1946/);
  await enterIdNumber('482173051947');
  await pressButton('Continue');

  expect(getButton(/4821 7305 1947/)).toBeOnTheScreen();
});

it('deletes the photos when the user stops the check', async () => {
  const { fileUris } = await renderVerification();
  await completeSteps();
  await pressButton(/4821 7305 1946/);

  await pressButton('Back');
  await pressButton('Stop and delete');

  expect(fileUris.size).toBe(0);
});

it('deletes the photos when the screen closes', async () => {
  const { fileUris } = await renderVerification();
  await completeSteps();

  await act(async () => navigationRef.goBack());

  expect(fileUris.size).toBe(0);
});
