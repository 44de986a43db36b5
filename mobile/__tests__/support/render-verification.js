import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime } from './clock';
import { createMe } from './factories';
import { pressButton } from './interactions';
import { mockApi } from './mock-api';
import { renderScreen } from './render-screen';
import { createFileTrackingPlatform, createStatus } from './verification-factories';
import { useTemporaryPhotos } from '../../hooks/use-temporary-photos';
import VerificationScreen from '../../screens/verification/verification-screen';

export const ID_NUMBER = '482173051946';
export const SELFIE_DURATION_MS = 12_000;

export const mockStatus = (status) => mockApi.onGet('/verification/status').reply(200, status);

export const renderVerification = async (status = createStatus(), options = {}) => {
  const { platform, fileUris } = createFileTrackingPlatform();
  const me = createMe({ verification: 'none' });
  mockStatus(status);
  const { user } = await renderScreen(VerificationScreen, { me, platform, ...options });
  return { user, fileUris };
};

/** Renders CardStep or SelfieStep. `permission` is the answer to the camera prompt. */
export const renderPhotoStep = async (Step, { permission } = {}) => {
  const { platform, fileUris } = createFileTrackingPlatform();
  if (permission) platform.camera.requestPermission.mockResolvedValueOnce(permission);
  const StatefulStep = ({ navigation }) => {
    const [photos, setPhotos] = useTemporaryPhotos();
    return <Step photos={photos} onPhotosChange={setPhotos} onBack={navigation.goBack} />;
  };
  await renderScreen(StatefulStep, { platform });
  return { platform, fileUris };
};

export const giveConsent = async () => {
  await pressButton('Verify my ID');
  await pressButton('I agree');
};

export const findIdNumberInput = () => screen.findByLabelText('Fayda ID number (FIN)');

export const enterIdNumber = async (text) =>
  fireEventAsync.changeText(await findIdNumberInput(), text);

export const selectBirthDate = async (year = '1995') => {
  for (const [partLabel, optionLabel] of Object.entries({
    Day: '10',
    Month: 'March',
    Year: year,
  })) {
    await fireEventAsync.press(screen.getByLabelText(partLabel));
    await fireEventAsync.press(screen.getByText(optionLabel));
  }
};

export const completeIdentityStep = async () => {
  await enterIdNumber(ID_NUMBER);
  await selectBirthDate();
  await pressButton('Continue');
};

export const completeCardStep = async () => {
  await pressButton('Take the photo');
  await pressButton('Yes, continue');
};

/** Goes from the introduction to the summary. */
export const completeSteps = async () => {
  await giveConsent();
  await completeIdentityStep();
  await completeCardStep();
  await pressButton('Open the camera');
  await pressButton('Start');
  await advanceTime(SELFIE_DURATION_MS);
  await pressButton('Yes, continue');
};
