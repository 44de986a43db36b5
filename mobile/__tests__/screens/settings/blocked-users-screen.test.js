import { screen } from '@testing-library/react-native';

import BlockedUsersScreen from '../../../screens/settings/blocked-users-screen';
import { createPage } from '../../support/factories';
import { findButton } from '../../support/interactions';
import { mockApi } from '../../support/mock-api';
import { renderScreen } from '../../support/render-screen';
import { createBlock } from '../../support/safety-factories';

const unblockUser = async () => {
  mockApi.onGet('/blocks').replyOnce(200, createPage([createBlock()]));
  mockApi.onGet('/blocks').reply(200, createPage([]));
  const { user } = await renderScreen(BlockedUsersScreen);
  await user.press(await findButton('Unblock, Hanna T.'));
  await user.press(screen.getByLabelText('Unblock'));
};

it('removes an unblocked user from the list', async () => {
  mockApi.onDelete('/blocks/other-user-id').reply(204);

  await unblockUser();

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('shows a failure to unblock', async () => {
  mockApi.onDelete('/blocks/other-user-id').networkError();

  await unblockUser();

  expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
});

it('lists a deleted account as "Deleted user"', async () => {
  mockApi.onGet('/blocks').reply(200, createPage([createBlock({ displayName: null })]));

  await renderScreen(BlockedUsersScreen);

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});
