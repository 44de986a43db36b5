import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import PagedList from '../../../components/ui/paged-list';
import Text from '../../../components/ui/text';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useToastStore } from '../../../stores/toast-store';
import { findButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const NETWORK_ERROR = { code: 'network_error' };

const createPage = (name, nextCursor = null) => ({ items: [{ id: name }], nextCursor });

const NameList = ({ fetchPage }) => {
  const query = usePagedQuery({ queryKey: ['names'], fetchPage });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyState={<Text>No names</Text>}
    />
  );
};

const renderList = (fetchPage, options) =>
  renderScreen(() => <NameList fetchPage={fetchPage} />, options);

const pullToRefresh = () => fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

it('shows a skeleton while the first page loads', async () => {
  await renderList(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows emptyState when there are no items', async () => {
  await renderList(async () => ({ items: [], nextCursor: null }));

  expect(await screen.findByText('No names')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  await renderList(jest.fn(), { isOnline: false });

  expect(screen.getByRole('heading', { name: 'You are offline' })).toBeOnTheScreen();
});

it('retries a failed first page', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue(createPage('Almaz'));
  const { user } = await renderList(fetchPage);

  await user.press(await findButton('Try again'));

  expect(await screen.findByText('Almaz')).toBeOnTheScreen();
});

it('loads the next page when the end is visible', async () => {
  await renderList(async (cursor) => (cursor ? createPage('Meron') : createPage('Almaz', 'next')));

  expect(await screen.findByText('Meron')).toBeOnTheScreen();
});

it('retries a failed next page', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(createPage('Almaz', 'next'))
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue(createPage('Meron'));
  const { user } = await renderList(fetchPage);

  await user.press(await findButton('Try again'));

  expect(await screen.findByText('Meron')).toBeOnTheScreen();
  expect(screen.getByText('Almaz')).toBeOnTheScreen();
});

it('keeps the items and shows a toast when a refresh fails', async () => {
  await renderList(
    jest.fn().mockResolvedValueOnce(createPage('Almaz')).mockRejectedValue(NETWORK_ERROR),
  );
  await screen.findByText('Almaz');

  await pullToRefresh();

  await waitFor(() => expect(useToastStore.getState().toast).toMatchObject({ isError: true }));
  expect(screen.getByText('Almaz')).toBeOnTheScreen();
});

it('replaces cached items when the server answers 404', async () => {
  await renderList(
    jest.fn().mockResolvedValueOnce(createPage('Almaz')).mockRejectedValue({ status: 404 }),
  );
  await screen.findByText('Almaz');

  await pullToRefresh();

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  expect(screen.queryByText('Almaz')).not.toBeOnTheScreen();
});
