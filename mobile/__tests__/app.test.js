import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createMe } from './support/factories';
import { createFakePlatform } from './support/fake-platform';
import { createRefusal, mockApi } from './support/mock-api';
import { renderApp } from './support/render-app';
import { getCurrentRoute } from './support/render-screen';
import { QUERY_KEYS } from '../constants/query-keys';
import { signOut } from '../services/auth-service';
import { queryClient } from '../services/query-client';
import { useAuthStore } from '../stores/auth-store';
import { findButton, getButton } from './support/interactions';

const NEW_USER = createMe({ verification: 'none', verifiedAt: null, profile: null });

const waitForRoute = (name) => waitFor(() => expect(getCurrentRoute().name).toBe(name));

const setCachedMe = (me) => act(async () => queryClient.setQueryData(QUERY_KEYS.me, me));

describe('onboarding', () => {
  it('leads from a fresh install to verification in Afaan Oromoo', async () => {
    mockApi.onPost('/auth/request-code').reply(200, { resendAt: '2027-01-08T09:01:00Z' });
    mockApi.onPost('/auth/verify').reply(200, { token: 'registration-token', user: null });
    mockApi.onPost('/users').reply(201, { token: 'session-token', user: NEW_USER });
    const { user } = await renderApp();

    await user.press(getButton('Afaan Oromoo'));
    await user.paste(await screen.findByLabelText('Lakkoofsa bilbilaa'), '0911234567');
    await user.press(getButton('Koodii naaf ergaa'));
    await fireEventAsync.changeText(await screen.findByLabelText('Koodii dijiitii 6'), '481516');
    await user.press(await screen.findByRole('radio', { name: /Hojii nan barbaada/ }));
    await user.press(getButton('Akka hojjetaatti itti fufaa'));

    await waitForRoute('Verification');
  });

  it.each([
    ['Verification', NEW_USER],
    ['ProfileEdit', createMe({ verification: 'pending', profile: null })],
    ['Home', createMe({ verification: 'none' })],
  ])('resumes on %s', async (expectedRouteName, me) => {
    await renderApp({ me });

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  it('continues with the profile when verification is postponed', async () => {
    await renderApp({ me: NEW_USER });

    await act(async () => useAuthStore.getState().completeVerificationStep());

    await waitForRoute('ProfileEdit');
  });

  it('opens Home once the profile is saved', async () => {
    await renderApp({ me: createMe({ profile: null }) });

    await setCachedMe(createMe());

    await waitForRoute('Home');
  });
});

describe('the tab bar', () => {
  it('counts incoming requests and unread messages', async () => {
    const counts = { incomingRequestCount: 2, unreadMessageCount: 3 };
    mockApi.onGet('/me/badge-counts').reply(200, counts);

    await renderApp({ me: createMe() });

    expect(await screen.findByRole('tab', { name: 'Connections, 5 new' })).toBeOnTheScreen();
  });

  it('selects the pressed tab', async () => {
    const { user } = await renderApp({ me: createMe() });

    await user.press(screen.getByRole('tab', { name: 'Safety' }));

    expect(screen.getByRole('tab', { name: 'Safety' })).toBeSelected();
  });
});

describe('the end of a session', () => {
  it.each([
    [401, 'invalid_token', 'You were signed out'],
    [403, 'account_suspended', 'Your account is suspended'],
  ])('after %i %s shows "%s"', async (status, code, name) => {
    mockApi.onGet('/me/badge-counts').reply(status, createRefusal(code));

    await renderApp({ me: createMe() });

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('removes the tabs after a sign-out', async () => {
    await renderApp({ me: createMe() });

    await act(signOut);

    expect(screen.queryByRole('tab')).toBeNull();
  });
});

it('opens the chat of the push that launched the app', async () => {
  const platform = createFakePlatform();
  platform.push.subscribeToTaps.mockImplementation((listener) => {
    listener({ type: 'message_received', id: 'connection-id' });
  });

  await renderApp({ me: createMe(), platform });

  await waitForRoute('Chat');
});

it('recovers from a crash that cached data caused', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  mockApi.onGet('/me').reply(200, createMe());
  const { user } = await renderApp({ me: createMe() });
  await setCachedMe(createMe({ role: 'unknown' }));

  await user.press(await findButton('Try again'));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
