import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigation-ref';
import ProfileEditScreen from '../../../screens/profile/profile-edit-screen';
import { queryClient } from '../../../services/query-client';
import { useAuthStore } from '../../../stores/auth-store';
import { createMe } from '../../support/factories';
import { getButton } from '../../support/interactions';
import { createRefusal, deferResponse, getRequestBodies, mockApi } from '../../support/mock-api';
import { createFamilyMe, createHelperMe, createIntervals } from '../../support/profile-factories';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const renderOnboarding = (role) =>
  renderScreen(ProfileEditScreen, { me: createMe({ role, profile: null }), canGoBack: false });

const renderEditor = (options) =>
  renderScreen(ProfileEditScreen, { me: createFamilyMe(), ...options });

const enterNameAndArea = async (user) => {
  await user.paste(screen.getByLabelText('Your name'), 'Almaz');
  await user.press(getButton('Area'));
  await user.press(getButton('Yeka'));
};

const saveProfile = async (user, label = 'Save') => {
  await user.press(getButton(label));
  await screen.findByText('Profile saved');
};

const NAME_AND_AREA = { displayName: 'Almaz', areaName: 'Yeka', lat: 9.049, lng: 38.828 };

describe('ProfileEditScreen during onboarding', () => {
  it('creates a helper profile with typing only for the name and the wage', async () => {
    mockApi.onPut('/me/profile').reply(200, createHelperMe());
    const { user } = await renderOnboarding('helper');

    await enterNameAndArea(user);
    await user.press(screen.getByRole('checkbox', { name: 'Laundry' }));
    await user.press(getButton('Weekends'));
    await user.press(screen.getByRole('radio', { name: 'Live-in' }));
    await user.paste(screen.getByLabelText('Lowest'), '4 500');
    await user.paste(screen.getByLabelText('Highest'), '5,500');
    await user.press(getButton('More'));
    await saveProfile(user, 'Save and start');

    expect(getRequestBodies('put', '/me/profile')).toEqual([
      {
        ...NAME_AND_AREA,
        services: ['laundry'],
        availability: createIntervals([6, 0], '06:00', '18:00'),
        liveIn: true,
        wageMin: 4500,
        wageMax: 5500,
        experienceYears: 1,
        bio: '',
        isAvailable: true,
      },
    ]);
  });

  it('creates a family profile', async () => {
    mockApi.onPut('/me/profile').reply(200, createFamilyMe());
    const { user } = await renderOnboarding('family');

    await enterNameAndArea(user);
    await user.press(getButton('More'));
    await saveProfile(user, 'Save and start');

    expect(getRequestBodies('put', '/me/profile')).toEqual([
      { ...NAME_AND_AREA, householdSize: 2 },
    ]);
  });

  it('shows an error at each required field instead of saving', async () => {
    const { user } = await renderOnboarding('helper');

    await user.press(getButton('Save and start'));

    [
      'Enter your name.',
      'Choose your area.',
      'Choose at least one kind of work.',
      'Tap the times when you can work.',
      'Enter the lowest and the highest amount.',
    ].forEach((message) => expect(screen.getByText(message)).toBeOnTheScreen());
    expect(getRequestBodies('put', '/me/profile')).toEqual([]);
  });

  it('signs out after a confirmation', async () => {
    const { user } = await renderOnboarding('family');

    await user.press(getButton('Sign out'));
    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await waitFor(() => expect(useAuthStore.getState().status).toBe('signedOut'));
  });
});

describe('ProfileEditScreen with a saved profile', () => {
  it('changes only the edited field', async () => {
    const me = createHelperMe();
    mockApi.onPut('/me/profile').reply(200, me);
    const { user } = await renderEditor({ me });

    await user.press(screen.getByRole('switch', { name: 'Available for work' }));
    await saveProfile(user);

    const { photoUrl, thumbnailUrl, ratingAvg, ratingCount, ...editableFields } = me.profile;
    expect(getRequestBodies('put', '/me/profile')).toEqual([
      { ...editableFields, isAvailable: false },
    ]);
  });

  it('goes back after saving, without asking about changes', async () => {
    mockApi.onPut('/me/profile').reply(200, createFamilyMe());
    const { user } = await renderEditor();
    await user.press(getButton('More'));

    await saveProfile(user);

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it.each(['matches', 'users', 'posts'])('invalidates the %s queries after saving', async (key) => {
    mockApi.onPut('/me/profile').reply(200, createFamilyMe());
    const { user } = await renderEditor();
    queryClient.setQueryData([key, 'id'], {});

    await saveProfile(user);

    expect(queryClient.getQueryState([key, 'id']).isInvalidated).toBe(true);
  });

  it.each([
    [1, 'Fewer'],
    [20, 'More'],
  ])('at a household size of %i disables %s', async (householdSize, label) => {
    await renderEditor({ me: createFamilyMe({ householdSize }) });

    expect(getButton(label)).toBeDisabled();
  });

  it('is busy while the request is in flight', async () => {
    deferResponse(mockApi.onPut('/me/profile'));
    const { user } = await renderEditor();

    await user.press(getButton('Save'));

    expect(getButton('Save')).toBeBusy();
  });

  it('does not navigate when a save finishes after the user has left', async () => {
    const sendResponse = deferResponse(mockApi.onPut('/me/profile'));
    const { user } = await renderEditor();
    await user.press(getButton('Save'));
    await user.press(getButton('Close'));
    await act(async () => navigationRef.navigate('Settings'));

    await act(async () => sendResponse(createFamilyMe()));
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));

    expect(getCurrentRoute().name).toBe('Settings');
  });

  it('keeps the input and shows the cause when saving fails', async () => {
    mockApi.onPut('/me/profile').networkError();
    const { user } = await renderEditor();
    await user.paste(screen.getByLabelText('Your name'), 'Hanna');

    await user.press(getButton('Save'));

    expect(await screen.findByText(/We could not reach Wabi/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Hanna');
  });

  it("shows the server's field error", async () => {
    const fields = { displayName: 'invalid_text' };
    mockApi.onPut('/me/profile').reply(422, createRefusal('invalid_input', { fields }));
    const { user } = await renderEditor();

    await user.press(getButton('Save'));

    expect(await screen.findByText(/a sign that we cannot save/)).toBeOnTheScreen();
  });

  it('disables Save offline and gives the reason', async () => {
    await renderEditor({ isOnline: false });

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('You need internet for this.')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    const { user } = await renderEditor();
    await user.press(getButton('More'));

    await user.press(getButton('Close'));

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('closes at once when nothing changed', async () => {
    const { user } = await renderEditor({ me: createHelperMe() });

    await user.press(getButton('Close'));

    expect(getCurrentRoute().name).toBe('Previous');
  });
});
