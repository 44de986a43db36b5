import { screen } from '@testing-library/react-native';

import PostDetailScreen from '../../../screens/posts/post-detail-screen';
import { findButton } from '../../support/interactions';
import { createRefusal, getRequestBodies, mockApi } from '../../support/mock-api';
import { createPublicPost } from '../../support/post-factories';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';

const renderDetail = (postOverrides) => {
  mockApi.onGet('/posts/post-id').reply(200, createPublicPost(postOverrides));
  return renderScreen(PostDetailScreen, { params: { postId: 'post-id' } });
};

describe('PostDetailScreen', () => {
  it('shows the notes as typed', async () => {
    await renderDetail({ notes: "Ga'aa <3" });

    expect(await screen.findByText("Ga'aa <3")).toBeOnTheScreen();
  });

  it.each([
    ['2099-06-15', '15 June 2099 G.C.'],
    ['2020-06-15', 'Starts right away'],
  ])('describes the start date %s', async (startDate, expectedLabel) => {
    await renderDetail({ startDate });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it("opens the family's profile", async () => {
    const { user } = await renderDetail();

    await user.press(await findButton(/Hanna Tesfaye/));

    expect(getCurrentRoute()).toMatchObject({
      name: 'ProfileDetail',
      params: { userId: 'family-id' },
    });
  });

  it('requests a connection about the post', async () => {
    const { user } = await renderDetail();

    await user.press(await findButton('Connect'));

    expect(getRequestBodies('post', '/connections')).toEqual([
      { recipientId: 'family-id', jobPostId: 'post-id' },
    ]);
  });

  it('reports the family', async () => {
    const { user } = await renderDetail();

    await user.press(await findButton('Report'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Report', params: { subjectId: 'family-id' } });
  });

  it('says that a closed post is no longer available', async () => {
    mockApi.onGet('/posts/post-id').reply(404, createRefusal('not_found'));

    await renderScreen(PostDetailScreen, { params: { postId: 'post-id' } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
