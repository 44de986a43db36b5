import { fireEvent, screen } from '@testing-library/react-native';

import PostEditorScreen from '../../../screens/posts/post-editor-screen';
import { getToday } from '../../../utils/calendar';
import { getButton, pressButtons } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { createOwnPost } from '../../support/post-factories';
import { createFamilyMe, createIntervals } from '../../support/profile-factories';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const getSaveButton = () => getButton('Save and see matches');

const renderNewPost = (options) =>
  renderScreen(PostEditorScreen, { me: createFamilyMe(), ...options });

const renderSavedPost = async () => {
  mockApi.onGet('/posts/post-id').reply(200, createOwnPost());
  mockApi.onPut('/posts/post-id').reply(200, createOwnPost());
  const { user } = await renderNewPost({ params: { postId: 'post-id' } });
  await screen.findByText('What do you need?');
  return user;
};

const fillRequiredFields = async (user) => {
  await user.press(screen.getByRole('checkbox', { name: 'Cooking' }));
  await user.paste(screen.getByLabelText('Lowest'), '4 500');
  await user.paste(screen.getByLabelText('Highest'), '6,000');
};

const savePost = async (user) => {
  await user.press(getSaveButton());
  await screen.findByText('Post saved');
};

describe('PostEditorScreen for a new post', () => {
  it("defaults to weekday hours, today and the family's area", async () => {
    mockApi.onPost('/posts').reply(201, createOwnPost());
    const { user } = await renderNewPost();
    await fillRequiredFields(user);

    await savePost(user);

    expect(getRequestBodies('post', '/posts')).toEqual([
      {
        services: ['cooking'],
        schedule: createIntervals([1, 2, 3, 4, 5], '08:00', '17:00'),
        liveIn: false,
        budgetMin: 4500,
        budgetMax: 6000,
        areaName: 'Bole',
        lat: 8.99,
        lng: 38.79,
        startDate: getToday(),
        notes: '',
      },
    ]);
  });

  it('keeps the input after a refusal', async () => {
    mockApi.onPost('/posts').reply(409, createRefusal('post_limit'));
    const { user } = await renderNewPost();
    await fillRequiredFields(user);

    await user.press(getSaveButton());

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Lowest')).toHaveDisplayValue('4,500');
  });

  it('cannot save while offline', async () => {
    await renderNewPost({ isOnline: false });

    expect(getSaveButton()).toBeDisabled();
  });
});

describe('PostEditorScreen for a saved post', () => {
  it('opens its matches after saving, although its start date has passed', async () => {
    const user = await renderSavedPost();

    await savePost(user);

    expect(getCurrentRoute().params).toEqual({
      screen: 'Home',
      params: { view: 'matches', postId: 'post-id' },
    });
  });

  it('saves overnight hours', async () => {
    const user = await renderSavedPost();
    fireEvent(screen.getAllByTestId('time-picker')[0], 'confirm', '20:00');
    fireEvent(screen.getAllByTestId('time-picker')[1], 'confirm', '06:00');

    await savePost(user);

    expect(getRequestBodies('put', '/posts/post-id')[0].schedule).toEqual(
      createIntervals([1, 2, 3, 4, 5], '20:00', '06:00'),
    );
  });

  it('refuses a newly chosen start date in the past', async () => {
    const user = await renderSavedPost();
    await user.press(getButton('Year'));
    await user.press(screen.getByRole('radio', { name: '2021' }));

    await user.press(getSaveButton());

    expect(await screen.findByText(/This day has passed/)).toBeOnTheScreen();
  });

  it('refuses a phone number in the notes', async () => {
    const user = await renderSavedPost();
    await user.paste(screen.getByLabelText('Notes'), 'Call 0911 23 45 67');

    await user.press(getSaveButton());

    expect(await screen.findByRole('alert')).toHaveTextContent(/phone number/);
  });

  it.each([
    ['Close post', 'Post closed'],
    ['Delete post', 'Post deleted'],
  ])('discards unsaved changes after "%s"', async (actionLabel, toast) => {
    mockApi.onPost().reply(200).onDelete().reply(204);
    const user = await renderSavedPost();
    await user.paste(screen.getByLabelText('Notes'), 'Meals are included.');
    await pressButtons(/^Options for/, actionLabel);

    await user.press(screen.getAllByRole('button', { name: actionLabel }).at(-1));

    await screen.findByText(toast);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('says that a deleted post is no longer available', async () => {
    mockApi.onGet('/posts/post-id').reply(404, createRefusal('not_found'));

    await renderNewPost({ params: { postId: 'post-id' } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
