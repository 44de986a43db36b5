import { fireEventAsync, screen } from '@testing-library/react-native';

import CardStep from '../../../components/verification/attempt/card-step';
import { getButton, pressButton } from '../../support/interactions';
import { setAppState } from '../../support/mock-app-state';
import { renderPhotoStep } from '../../support/render-verification';

const BLOCKED_PERMISSION = { status: 'denied', canAskAgain: false };

describe('capture', () => {
  it('turns the torch on', async () => {
    await renderPhotoStep(CardStep);

    await fireEventAsync.press(screen.getByRole('switch', { name: 'Torch' }));

    expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
  });

  it('crops the photo to the frame', async () => {
    const { platform } = await renderPhotoStep(CardStep);
    await fireEventAsync(screen.getByTestId('camera-view'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 500 } },
    });

    await pressButton('Take the photo');

    const [, { crop }] = platform.images.encodeJpeg.mock.lastCall;
    expect(crop).toEqual({ originX: 444, originY: 1318, width: 2112, height: 1363 });
  });

  it('previews the photo', async () => {
    await renderPhotoStep(CardStep);

    await pressButton('Take the photo');

    expect(await screen.findByLabelText('Photo of your ID')).toBeOnTheScreen();
  });

  it('keeps only the compressed file', async () => {
    const { fileUris } = await renderPhotoStep(CardStep);

    await pressButton('Take the photo');

    expect([...fileUris]).toEqual(['file:///still-1.jpg']);
  });

  it('replaces the file on a retake', async () => {
    const { fileUris } = await renderPhotoStep(CardStep);
    await pressButton('Take the photo');

    await pressButton('No, take it again');
    await pressButton('Take the photo');

    expect([...fileUris]).toEqual(['file:///still-2.jpg']);
  });

  it('asks for another photo after a failed capture', async () => {
    const { platform } = await renderPhotoStep(CardStep);
    platform.camera.takePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await pressButton('Take the photo');

    expect(screen.getByText('The photo did not work')).toBeOnTheScreen();
    expect(getButton('Take the photo')).toBeEnabled();
  });
});

describe('camera access', () => {
  it('asks again after a first refusal', async () => {
    await renderPhotoStep(CardStep, { permission: { status: 'denied', canAskAgain: true } });

    await pressButton('Allow the camera');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('links to the settings when the system no longer asks', async () => {
    const { platform } = await renderPhotoStep(CardStep, { permission: BLOCKED_PERMISSION });

    await pressButton('Open settings');

    expect(platform.system.openSettings).toHaveBeenCalled();
  });

  it('opens the camera on return from the settings', async () => {
    await renderPhotoStep(CardStep, { permission: BLOCKED_PERMISSION });
    expect(screen.queryByTestId('camera-view')).toBeNull();

    await setAppState('active');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('restarts a camera that failed to start', async () => {
    await renderPhotoStep(CardStep);
    await fireEventAsync(screen.getByTestId('camera-view'), 'error');

    await pressButton('Start the camera');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });
});
