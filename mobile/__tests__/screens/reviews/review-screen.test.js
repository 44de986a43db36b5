import { screen, waitFor } from '@testing-library/react-native';

import ReviewScreen from '../../../screens/reviews/review-screen';
import { queryClient } from '../../../services/query-client';
import { CONNECTION_ID, createConnection } from '../../support/chat-factories';
import { advanceTime, createTimestamp } from '../../support/clock';
import { findButton, getButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { getCurrentRoute, renderScreen, setOnline } from '../../support/render-screen';
import { createReview } from '../../support/safety-factories';

const getStar = (stars) => screen.getByRole('radio', { name: new RegExp(`^${stars} of 5`) });

const createStatus = (overrides) => ({
  review: null,
  opensAt: createTimestamp({ hours: -1 }),
  ...overrides,
});

const mockStatus = (overrides) =>
  mockApi.onGet(`/connections/${CONNECTION_ID}/review`).reply(200, createStatus(overrides));

const renderReview = async (status) => {
  mockApi.onGet(`/connections/${CONNECTION_ID}`).reply(200, createConnection());
  mockApi.onPost('/reviews').reply(201, createReview());
  mockApi.onPut('/reviews/review-id').reply(200, createReview());
  mockStatus(status);
  const { user } = await renderScreen(ReviewScreen, { params: { connectionId: CONNECTION_ID } });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return user;
};

const sendReview = async (user, comment) => {
  await user.press(getStar(5));
  await user.paste(screen.getByLabelText('Comment'), comment);
  await user.press(getButton('Send review'));
};

describe('before the form opens', () => {
  it('acceptance check 9: says when a connection of 2 hours can be reviewed', async () => {
    await renderReview({ opensAt: '2027-01-09T06:59:30Z' });

    expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send review' })).toBeNull();
  });

  it('opens the form when the time comes', async () => {
    await renderReview({ opensAt: '2027-01-08T09:00:30Z' });

    await advanceTime(30_000);

    expect(getButton('Send review')).toBeEnabled();
  });

  it('explains that a short connection can never be reviewed', async () => {
    await renderReview({ opensAt: null });

    expect(screen.getByText('No review for this connection')).toBeOnTheScreen();
  });
});

describe('a new review', () => {
  it.each([
    [1, 'Very bad'],
    [2, 'Not good'],
    [3, 'Okay'],
    [4, 'Good'],
    [5, 'Excellent'],
  ])('describes %i stars as "%s"', async (stars, word) => {
    const user = await renderReview();

    await user.press(getStar(stars));

    expect(screen.getByText(word)).toBeOnTheScreen();
  });

  it('requires stars', async () => {
    const user = await renderReview();

    await user.press(getButton('Send review'));

    expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  });

  it.each([
    ['no comment', ''],
    ['a comment of 500 code points', `${'a'.repeat(498)}👍🏾`],
  ])('is sent with %s', async (_, comment) => {
    await sendReview(await renderReview(), comment);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(getRequestBodies('post', '/reviews')).toEqual([
      { connectionId: CONNECTION_ID, stars: 5, comment },
    ]);
  });

  it.each([
    ['501 letters', 'a'.repeat(501), /500 letters or fewer/],
    ['a phone number', 'Call 0911 23 45 67', /phone number/],
  ])('refuses a comment with %s', async (_, comment, expectedMessage) => {
    await sendReview(await renderReview(), comment);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getRequestBodies('post', '/reviews')).toEqual([]);
  });

  it('becomes an edit with the same input when the review already exists', async () => {
    const user = await renderReview();
    mockApi.onPost('/reviews').reply(409, createRefusal('review_exists'));
    mockStatus({ review: createReview() });

    await sendReview(user, 'Kind and fair.');

    expect(await findButton('Save changes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Kind and fair.');
  });

  it('cannot be sent offline', async () => {
    await renderReview();

    await setOnline(false);

    expect(getButton('Send review')).toBeDisabled();
  });
});

describe('an existing review', () => {
  it('is updated within 7 days', async () => {
    const user = await renderReview({ review: createReview() });

    await user.press(getStar(2));
    await user.press(getButton('Save changes'));

    await waitFor(() =>
      expect(getRequestBodies('put', '/reviews/review-id')).toEqual([
        { stars: 2, comment: 'Always on time.' },
      ]),
    );
  });

  it('fills a form that opened from a stale cache', async () => {
    queryClient.setQueryData(['connections', 'detail', CONNECTION_ID], createConnection());
    queryClient.setQueryData(['connections', 'review', CONNECTION_ID], createStatus(), {
      updatedAt: 1,
    });

    await renderReview({ review: createReview() });

    expect(await screen.findByDisplayValue('Always on time.')).toBeOnTheScreen();
  });

  it('is read-only after 7 days', async () => {
    await renderReview({ review: createReview({ editableUntil: createTimestamp({ hours: -1 }) }) });

    expect(screen.getByText('This review is final')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });
});
