import { screen } from '@testing-library/react-native';

import BlockSheet from '../../../components/safety/block-sheet';
import { queryClient } from '../../../services/query-client';
import { getButton } from '../../support/interactions';
import { getRequestBodies, mockApi } from '../../support/mock-api';
import { renderScreen } from '../../support/render-screen';
import { createBlock } from '../../support/safety-factories';

const USER = { id: 'other-user-id', displayName: 'Hanna T.' };

const getBlockButton = () => getButton('Block');

const renderSheet = async (options) => {
  const onBlocked = jest.fn();
  const { user } = await renderScreen(
    () => <BlockSheet visible user={USER} onClose={jest.fn()} onBlocked={onBlocked} />,
    options,
  );
  return { user, onBlocked };
};

beforeEach(() => {
  mockApi.onPost('/blocks').reply(201, createBlock());
});

it('blocks the user on confirmation', async () => {
  const { user, onBlocked } = await renderSheet();

  await user.press(getBlockButton());

  await screen.findByText('You blocked Hanna T.');
  expect(getRequestBodies('post', '/blocks')).toEqual([{ blockedId: USER.id }]);
  expect(onBlocked).toHaveBeenCalledTimes(1);
});

it.each(['users', 'posts', 'matches', 'connections'])('invalidates the cached %s', async (name) => {
  queryClient.setQueryData([name, 'cached'], {});
  const { user } = await renderSheet();

  await user.press(getBlockButton());

  await screen.findByText('You blocked Hanna T.');
  expect(queryClient.getQueryState([name, 'cached']).isInvalidated).toBe(true);
});

it('shows a failure inside the sheet', async () => {
  mockApi.onPost('/blocks').networkError();
  const { user, onBlocked } = await renderSheet();

  await user.press(getBlockButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
  expect(onBlocked).not.toHaveBeenCalled();
});

it('is disabled offline, with the reason', async () => {
  await renderSheet({ isOnline: false });

  expect(getBlockButton()).toBeDisabled();
  expect(screen.getByText('You need internet for this.')).toBeOnTheScreen();
});
