import { screen, waitFor } from '@testing-library/react-native';

import ReportScreen from '../../../screens/safety/report-screen';
import { createTimestamp } from '../../support/clock';
import { createPage } from '../../support/factories';
import { findButton, getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';
import { createBlock, createReport } from '../../support/safety-factories';

const SUBJECT = { subjectId: 'other-user-id', connectionId: 'connection-id' };

const renderReport = async (options) => {
  const params = { ...SUBJECT, subjectName: 'Hanna T.' };
  return (await renderScreen(ReportScreen, { params, ...options })).user;
};

const sendReport = async (details = '') => {
  const user = await renderReport();
  await user.press(screen.getByRole('radio', { name: 'Fraud' }));
  await user.paste(screen.getByLabelText('What happened?'), details);
  await user.press(getButton('Send report'));
  return user;
};

beforeEach(() => {
  mockApi.onPost('/reports').reply(201, createReport());
});

it('sends the reason and details that contain a phone number', async () => {
  await sendReport(' They called from 0911234567. ');

  expect(await screen.findByText('What happens next')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/reports')).toEqual([
    { ...SUBJECT, reason: 'fraud', details: 'They called from 0911234567.' },
  ]);
});

it('requires a reason', async () => {
  const user = await renderReport();

  await user.press(getButton('Send report'));

  expect(await screen.findByText('Choose one reason.')).toBeOnTheScreen();
});

it('refuses details of more than 1000 code points', async () => {
  await sendReport('a'.repeat(1001));

  expect(await screen.findByText('Use 1000 letters or fewer.')).toBeOnTheScreen();
});

it('keeps the input at the daily limit', async () => {
  mockApi
    .onPost('/reports')
    .reply(429, createRefusal('report_limit', { retryAt: createTimestamp({ hours: 5 }) }));

  await sendReport('They asked for a fee.');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot send more reports today/);
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('They asked for a fee.');
});

it('cannot be sent offline', async () => {
  await renderReport({ isOnline: false });

  expect(getButton('Send report')).toBeDisabled();
});

it('closes without a question after sending', async () => {
  const user = await sendReport();

  await user.press(await findButton('Done'));

  expect(getCurrentRoute().name).toBe('Previous');
});

it('offers to block the subject too', async () => {
  mockApi.onPost('/blocks').reply(201, createBlock());
  const user = await sendReport();

  await user.press(await findButton('Block Hanna T. too'));
  await user.press(getButton('Block'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(getRequestBodies('post', '/blocks')).toEqual([{ blockedId: SUBJECT.subjectId }]);
});

it('offers no block for a subject who is blocked', async () => {
  mockApi.onGet('/blocks').reply(200, createPage([createBlock()]));

  await sendReport();

  await screen.findByText('Report sent');
  await waitFor(() => expect(screen.queryByText('Block Hanna T. too')).toBeNull());
});
