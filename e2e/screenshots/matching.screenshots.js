import { fillPost, getMatchCards, openPostMenu } from '../support/post-steps';
import { pressButton } from '../support/profile-steps';
import { expect, test } from '../support/screenshot-fixtures';

const EMPTY_PAGE = { json: { items: [], nextCursor: null } };

test('a first post', async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createFamily({ isVerified: false }));
  await expect(page.getByText(t('posts.empty.title'))).toBeVisible();
  await capture(page, 'editor-01-no-posts');

  await pressButton(page, t('posts.create'));
  await pressButton(page, t('posts.editor.submit'));
  await capture(page, 'editor-02-errors');
  await fillPost(page, t);
  await capture(page, 'editor-04-budget');
  await page.getByText(t('posts.editor.services')).scrollIntoViewIfNeeded();
  await capture(page, 'editor-03-filled');
  await page.getByPlaceholder(t('posts.editor.notesPlaceholder')).scrollIntoViewIfNeeded();
  await capture(page, 'editor-05-notes');

  await page.context().setOffline(true);
  await capture(page, 'editor-06-offline');
});

test("a family's Home", async ({ api, openApp, capture, t }) => {
  const family = await api.createFamily({ lat: 8.98, lng: 38.84 });
  const closedPost = await api.createPost(family, { services: ['eldercare'], liveIn: true });
  await api.call(family, 'POST', `/posts/${closedPost.id}/close`);
  const pausedPost = await api.createPost(family, { services: ['cleaning', 'laundry'] });
  await api.call(family, 'POST', `/posts/${pausedPost.id}/pause`);
  await api.createPost(family, { lat: 8.98, lng: 38.84 });
  const page = await openApp(family);
  await expect(getMatchCards(page).first()).toBeVisible();
  await capture(page, 'family-01-matches');

  await page.getByRole('button', { name: t('matching.selectPost') }).click();
  await capture(page, 'family-02-post-selector');
  await page.getByRole('radio').last().click();
  await expect(page.getByText(t('matching.pausedPost'))).toBeVisible();
  await expect(getMatchCards(page).first()).toBeVisible();
  await capture(page, 'family-03-paused-post');

  await page.getByRole('tab', { name: t('matching.views.posts') }).click();
  await capture(page, 'family-04-posts');
  await openPostMenu(page, t);
  await capture(page, 'family-05-post-menu');
  await pressButton(page, t('posts.actions.close.label'));
  await capture(page, 'family-06-close-post');
});

test('no matching helper', async ({ api, openApp, capture, t }) => {
  const family = await api.createFamily();
  await api.createPost(family);
  const page = await openApp(family);
  await expect(getMatchCards(page).first()).toBeVisible();

  await page.route('**/matches?*', (route) => route.fulfill(EMPTY_PAGE));
  await page.reload();
  await expect(page.getByText(t('matching.noHelpers.title'))).toBeVisible();
  await capture(page, 'family-07-no-matches');
});

test("a helper's Home", async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createHelper({ lat: 9.04, lng: 38.85 }));
  await expect(getMatchCards(page).first()).toBeVisible();
  await capture(page, 'helper-01-jobs');

  await page.context().setOffline(true);
  await capture(page, 'helper-02-offline');
  await pressButton(page, t('services.cooking'));
  await capture(page, 'helper-03-offline-without-cache');
  await page.route('**/posts?*', () => {});
  await page.context().setOffline(false);
  await capture(page, 'helper-04-loading');

  await page.route('**/posts?*', (route) => route.abort());
  await pressButton(page, t('services.childcare'));
  await expect(page.getByText(t('ui.error.title'))).toBeVisible();
  await capture(page, 'helper-05-error');

  await page.route(/\/posts(\?|$)/, (route) => route.fulfill(EMPTY_PAGE));
  await pressButton(page, t('matching.filters.anyDistance'));
  await capture(page, 'helper-06-distance');
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByText(t('matching.noFilteredJobs.title'))).toBeVisible();
  await capture(page, 'helper-07-no-filtered-jobs');

  await page.reload();
  await expect(page.getByText(t('matching.noJobs.title'))).toBeVisible();
  await capture(page, 'helper-08-no-jobs');
});

test('post detail', async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createHelper({ lat: 9.04, lng: 38.85 }));
  await getMatchCards(page).first().click();
  const scheduleHeading = page.getByRole('heading', { name: t('posts.detail.schedule') });
  await expect(scheduleHeading).toBeVisible();
  await capture(page, 'post-01-detail');

  await scheduleHeading.scrollIntoViewIfNeeded();
  await capture(page, 'post-02-hours');
});
