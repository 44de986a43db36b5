import { screen } from '@testing-library/react-native';

import { QUERY_KEYS } from '../../../constants/query-keys';
import ProfileEditScreen from '../../../screens/profile/profile-edit-screen';
import { queryClient } from '../../../services/query-client';
import { createMe } from '../../support/factories';
import { getButton, pressButtons } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { createFamilyMe } from '../../support/profile-factories';
import { renderScreen } from '../../support/render-screen';

const ME_WITH_PHOTO = createFamilyMe({ photoUrl: '/users/my-user-id/photo?v=1' });

const getCachedMe = () => queryClient.getQueryData(QUERY_KEYS.me);

const renderEditor = async (me = createFamilyMe()) => {
  mockApi.onPut('/me/profile').reply(200, createFamilyMe());
  return renderScreen(ProfileEditScreen, { me });
};

describe('picking a profile photo', () => {
  it.each([
    ['Take a photo', 'camera'],
    ['Choose from my photos', 'library'],
  ])('"%s" opens the %s', async (label, source) => {
    const { platform } = await renderEditor();

    await pressButtons('Add a photo', label);

    expect(platform.photoPicker.pickPhoto).toHaveBeenCalledWith(source);
  });

  it('crops the centre square and limits its width', async () => {
    const { platform } = await renderEditor();
    const photo = { uri: 'file:///portrait.heic', width: 1200, height: 1600 };
    platform.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });

    await pressButtons('Add a photo', 'Choose from my photos');

    expect(platform.images.encodeJpeg).toHaveBeenCalledWith(photo, {
      crop: { originX: 0, originY: 200, width: 1200, height: 1200 },
      maxWidth: 640,
      quality: 0.8,
    });
  });

  it('changes nothing when the picker is cancelled', async () => {
    const { platform } = await renderEditor();
    platform.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButtons('Add a photo', 'Take a photo');

    expect(getButton('Add a photo')).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('links to the system settings when the camera is denied', async () => {
    const { platform } = await renderEditor();
    platform.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButtons('Add a photo', 'Take a photo', /The camera is not allowed/);

    expect(platform.system.openSettings).toHaveBeenCalled();
  });

  it('reports a file that cannot be decoded', async () => {
    const { platform } = await renderEditor();
    platform.images.encodeJpeg.mockRejectedValue(new Error('Unsupported image format'));

    await pressButtons('Add a photo', 'Choose from my photos');

    expect(screen.getByText('We could not open this photo. Use another one.')).toBeOnTheScreen();
  });
});

describe('saving a profile photo', () => {
  it('uploads the photo after the profile', async () => {
    mockApi.onPut('/me/photo').reply(200, ME_WITH_PHOTO);
    await renderEditor();

    await pressButtons('Add a photo', 'Take a photo', 'Save');
    await screen.findByText('Profile saved');

    expect(mockApi.history.put.map(({ url }) => url)).toEqual(['/me/profile', '/me/photo']);
  });

  it('deletes a removed photo', async () => {
    mockApi.onDelete('/me/photo').reply(200, createFamilyMe());
    await renderEditor(ME_WITH_PHOTO);

    await pressButtons('Change photo', 'Remove photo', 'Save');
    await screen.findByText('Profile saved');

    expect(mockApi.history.delete.map(({ url }) => url)).toEqual(['/me/photo']);
  });
});

describe('a failed photo upload during onboarding', () => {
  const failFirstUpload = async () => {
    mockApi.onPut('/me/photo').networkErrorOnce().onPut('/me/photo').reply(200, ME_WITH_PHOTO);
    const { user } = await renderEditor(createMe({ role: 'family', profile: null }));
    await user.paste(screen.getByLabelText('Your name'), 'Hanna');
    await pressButtons('Area', 'Bole', 'Add a photo', 'Take a photo', 'Save and start');
    await screen.findByText('Your photo was not saved');
  };

  it('keeps onboarding open', async () => {
    await failFirstUpload();

    expect(getCachedMe().profile).toBeNull();
  });

  it.each([
    ['Try again', ME_WITH_PHOTO],
    ['Later', createFamilyMe()],
  ])('finishes onboarding after "%s"', async (label, expectedMe) => {
    await failFirstUpload();

    await pressButtons(label);
    await screen.findByText('Profile saved');

    expect(getCachedMe()).toEqual(expectedMe);
  });
});
