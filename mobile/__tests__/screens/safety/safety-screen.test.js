import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigation-ref';
import SafetyScreen from '../../../screens/safety/safety-screen';
import { advanceTime } from '../../support/clock';
import { createMe, createPage } from '../../support/factories';
import { findButton, getButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';
import { createReport } from '../../support/safety-factories';

const mockReports = (reports, nextCursor) =>
  mockApi.onGet('/reports').replyOnce(200, createPage(reports, nextCursor));

describe('tips and help lines', () => {
  it.each([
    ['helper', /Offers of work abroad/, 'workAbroad'],
    ['family', /Be a fair employer/, 'familyTreatment'],
  ])('opens a tip for the role %s', async (role, name, tipId) => {
    const { user } = await renderScreen(SafetyScreen, { me: createMe({ role }) });

    await user.press(getButton(name));

    expect(getCurrentRoute()).toEqual({ name: 'SafetyTip', params: { tipId, role } });
  });

  it('lets a signed-out reader select the role', async () => {
    const { user } = await renderScreen(SafetyScreen, { me: null });

    await user.press(screen.getByRole('tab', { name: 'For families' }));

    expect(screen.getByText('Be a fair employer')).toBeOnTheScreen();
  });

  it('dials the police while signed out and offline', async () => {
    const { user, platform } = await renderScreen(SafetyScreen, { me: null, isOnline: false });

    await user.press(getButton('Police 991'));

    expect(platform.system.dialNumber).toHaveBeenCalledWith('991');
  });
});

describe('own reports', () => {
  it('are neither shown nor requested while signed out', async () => {
    await renderScreen(SafetyScreen, { me: null });

    expect(screen.queryByText('My reports')).toBeNull();
    expect(mockApi.history.get).toHaveLength(0);
  });

  it.each([
    ['open', 'In review'],
    ['actioned', 'Action taken'],
    ['dismissed', 'Closed'],
  ])('show the state %s as "%s"', async (state, label) => {
    mockReports([createReport({ state })]);

    await renderScreen(SafetyScreen);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('open with their details', async () => {
    mockReports([createReport()]);
    const { user } = await renderScreen(SafetyScreen);

    await user.press(await findButton(/Fraud/));

    expect(screen.getByText('They asked for a fee.')).toBeOnTheScreen();
  });

  it('load the next page on request', async () => {
    mockReports([createReport()], 'next-cursor');
    mockReports([createReport({ id: 'earlier-id', reason: 'harassment' })]);
    const { user } = await renderScreen(SafetyScreen);

    await user.press(await findButton('Show earlier reports'));

    expect(await screen.findByText('Harassment')).toBeOnTheScreen();
  });

  it('refresh when the user returns to the screen later', async () => {
    mockReports([createReport()]);
    mockReports([createReport({ state: 'actioned' })]);
    const { user } = await renderScreen(SafetyScreen);
    await user.press(getButton('More help lines'));
    await advanceTime(60_000);

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('Action taken')).toBeOnTheScreen();
  });

  it('have an empty state', async () => {
    mockReports([]);

    await renderScreen(SafetyScreen);

    expect(await screen.findByText('No reports')).toBeOnTheScreen();
  });

  it('have an offline state', async () => {
    await renderScreen(SafetyScreen, { isOnline: false });

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('can be retried after an error', async () => {
    mockApi.onGet('/reports').networkErrorOnce();
    mockReports([createReport()]);
    const { user } = await renderScreen(SafetyScreen);

    await user.press(await findButton(/Try again/));

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });
});
