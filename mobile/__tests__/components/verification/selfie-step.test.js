import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Vibration } from 'react-native';

import SelfieStep from '../../../components/verification/attempt/selfie-step';
import { advanceTime } from '../../support/clock';
import { pressButton } from '../../support/interactions';
import { setAppState } from '../../support/mock-app-state';
import { renderPhotoStep, SELFIE_DURATION_MS } from '../../support/render-verification';

const FIRST_STILL_MS = 3000;
const CLOSED_EYES_STILL_MS = 7000;
const SHUTTER_DELAY_MS = 5000;

const startSelfie = async () => {
  const result = await renderPhotoStep(SelfieStep);
  await pressButton('Open the camera');
  await pressButton('Start');
  return result;
};

const delayNextStill = ({ takePhoto }) => {
  const writePhoto = takePhoto.getMockImplementation();
  takePhoto.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, SHUTTER_DELAY_MS));
    return writePhoto();
  });
};

it('explains the blink before it opens the camera', async () => {
  await renderPhotoStep(SelfieStep);

  expect(screen.getByText(/keep them closed until the phone vibrates/)).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-view')).toBeNull();
});

it.each([
  [0, 'Look straight', '3'],
  [2000, 'Look straight', '1'],
  [3000, 'Close your eyes', '4'],
  [7000, 'Open your eyes', '2'],
  [9000, 'Turn your head', '3'],
])('after %i ms prompts "%s" with the count %s', async (elapsedMs, prompt, count) => {
  await startSelfie();

  await advanceTime(elapsedMs);

  expect(screen.getByRole('heading', { name: prompt })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(count);
});

it('speaks the prompt to a screen reader', async () => {
  await startSelfie();

  await advanceTime(FIRST_STILL_MS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Close your eyes\nOpen them when the phone vibrates.',
  );
});

it('vibrates only once the closed eyes are captured', async () => {
  const { platform } = await startSelfie();
  await advanceTime(FIRST_STILL_MS);
  delayNextStill(platform.camera);

  await advanceTime(CLOSED_EYES_STILL_MS - FIRST_STILL_MS);
  expect(Vibration.vibrate).not.toHaveBeenCalled();

  await advanceTime(SHUTTER_DELAY_MS);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('vibrates when the capture of the closed eyes fails', async () => {
  const { platform } = await startSelfie();
  await advanceTime(FIRST_STILL_MS);
  platform.camera.takePhoto.mockRejectedValueOnce(new Error('Capture failed'));

  await advanceTime(SELFIE_DURATION_MS);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('previews four stills', async () => {
  const { fileUris } = await startSelfie();

  await advanceTime(SELFIE_DURATION_MS);

  expect(screen.getByText('Is your face clear?')).toBeOnTheScreen();
  expect(fileUris.size).toBe(4);
});

it('deletes the stills on a retake', async () => {
  const { fileUris } = await startSelfie();
  await advanceTime(SELFIE_DURATION_MS);

  await pressButton('No, take it again');

  expect(fileUris.size).toBe(0);
});

it.each([
  ['the app moves to the background', () => setAppState('background'), 'The selfie stopped'],
  ['Stop is pressed', () => pressButton('Stop'), 'The selfie stopped'],
  [
    'a capture fails',
    ({ camera }) => camera.takePhoto.mockRejectedValueOnce(new Error('Capture failed')),
    'The photo did not work',
  ],
])('discards the sequence when %s', async (_, interruptSequence, expectedTitle) => {
  const { platform, fileUris } = await startSelfie();
  await advanceTime(FIRST_STILL_MS);

  await interruptSequence(platform);
  await advanceTime(SELFIE_DURATION_MS);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(fileUris.size).toBe(0);
});

it('restarts from the first pose after an interruption', async () => {
  await startSelfie();
  await advanceTime(CLOSED_EYES_STILL_MS);
  await pressButton('Stop');

  await pressButton('Start');

  expect(screen.getByRole('heading', { name: 'Look straight' })).toBeOnTheScreen();
});

it('deletes a still that arrives after the user has left', async () => {
  const { platform, fileUris } = await startSelfie();
  delayNextStill(platform.camera);
  await advanceTime(FIRST_STILL_MS);

  await pressButton('Back');
  await advanceTime(SELFIE_DURATION_MS);

  expect(platform.camera.takePhoto).toHaveBeenCalledTimes(1);
  expect(fileUris.size).toBe(0);
});
