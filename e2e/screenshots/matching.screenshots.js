import { randomUUID } from 'node:crypto';

import { createReports } from '../support/account';
import { fillPost, getMatchCards, openPostMenu } from '../support/post-steps';
import { pressButton } from '../support/profile-steps';
import { expect, test } from '../support/screenshot-fixtures';

const EMPTY_PAGE = { json: { items: [], nextCursor: null } };
const DEMO_PHONE_PREFIXES = ['+251911000', '+251922000'];
const BOLE = { lat: 8.98, lng: 38.84 };

/** Leaves only the demo people in the lists of `user`, because other tests' users all look alike. */
const blockTestUsers = (runSql, user) =>
  runSql(
    `INSERT INTO blocks (blocker_id, blocked_id)
     SELECT $1, id FROM users WHERE id <> $1 AND left(phone, 10) <> ALL($2)`,
    [user.id, DEMO_PHONE_PREFIXES],
  );

const openHelperHome = async ({ api, runSql, openApp }) => {
  const helper = await api.createHelper({ ...BOLE, services: ['cooking', 'childcare', 'laundry'] });
  await blockTestUsers(runSql, helper);
  const page = await openApp(helper);
  await expect(getMatchCards(page).first()).toBeVisible();
  return page;
};

test('a first post', async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createFamily({ isVerified: false }));
  await expect(page.getByText(t('posts.empty.title'))).toBeVisible();
  await capture(page, 'editor-01-no-posts');

  await pressButton(page, t('posts.create'));
  await pressButton(page, t('posts.editor.submit'));
  await capture(page, 'editor-02-errors');
  await fillPost(page, t);
  await capture(page, 'editor-03-filled', page.getByText(t('posts.editor.services')));
  await capture(page, 'editor-04-budget', page.getByLabel(t('profile.amount.max')));
  await capture(page, 'editor-05-notes', page.getByPlaceholder(t('posts.editor.notesPlaceholder')));

  await page.context().setOffline(true);
  await capture(page, 'editor-06-offline');

  await page.context().setOffline(false);
  await pressButton(page, t('ui.close'));
  await capture(page, 'editor-07-unsaved-changes');
  await pressButton(page, t('common.unsavedChanges.keepEditing'));

  const pendingRoutes = [];
  await page.route('**/posts', (route) => pendingRoutes.push(route));
  await pressButton(page, t('posts.editor.submit'));
  await capture(page, 'editor-08-submitting');

  await pendingRoutes[0].abort();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture(page, 'editor-09-refused');
});

test("a family's Home", async ({ api, runSql, openApp, capture, t }) => {
  const family = await api.createFamily(BOLE);
  const closedPost = await api.createPost(family, { services: ['eldercare'], liveIn: true });
  await api.sendJson(family, 'POST', `/posts/${closedPost.id}/close`);
  const pausedPost = await api.createPost(family, { services: ['cleaning', 'laundry'] });
  await api.sendJson(family, 'POST', `/posts/${pausedPost.id}/pause`);
  await api.createPost(family, BOLE);
  await blockTestUsers(runSql, family);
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
  await page
    .getByRole('button', { name: t('posts.edit'), exact: true })
    .first()
    .click();
  await expect(page.getByText(t('posts.editor.services'))).toBeVisible();
  await capture(page, 'editor-10-existing-post');
  await pressButton(page, t('ui.close'));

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

test("a helper's Home", async ({ api, runSql, openApp, capture, t }) => {
  const page = await openHelperHome({ api, runSql, openApp });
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

test('next page', async ({ api, runSql, openApp, capture, t }) => {
  const page = await openHelperHome({ api, runSql, openApp });
  const nextPageUrl = '**/posts?cursor=*';
  const pendingRoutes = [];
  await page.route(nextPageUrl, (route) => pendingRoutes.push(route));
  // The end of a page with one item is in view without scrolling.
  await page.route('**/posts', async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({ response, json: { items: items.slice(0, 1), nextCursor: 'next' } });
  });
  await page.reload();
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await capture(page, 'helper-09-loading-more', page.getByRole('progressbar').first());

  await page.route(nextPageUrl, (route) => route.abort());
  await pendingRoutes[0].abort();
  const retryButton = page.getByRole('button', { name: t('ui.retry') });
  await capture(page, 'helper-10-next-page-error', retryButton);
});

test('listings under review', async ({ api, runSql, openApp, capture, t }) => {
  const helper = await api.createHelper({ ...BOLE, services: ['eldercare'] });
  await createReports(api, helper, 3);
  await blockTestUsers(runSql, helper);
  const page = await openApp(helper);
  await expect(getMatchCards(page).first()).toBeVisible();
  await capture(page, 'helper-11-under-review');

  await getMatchCards(page).first().click();
  await expect(page.getByText(t('errors.listings_under_review'))).toBeVisible();
  await capture(page, 'post-05-under-review');
});

test('post detail', async ({ api, runSql, openApp, capture, t }) => {
  const page = await openHelperHome({ api, runSql, openApp });
  await getMatchCards(page).first().click();
  await expect(page.getByText(t('profile.match.title'))).toBeVisible();
  await capture(page, 'post-01-detail');
  await capture(page, 'post-02-match', page.getByRole('progressbar').last());

  const pendingRoutes = [];
  await page.route('**/posts/*', (route) => pendingRoutes.push(route));
  await pressButton(page, t('ui.back'));
  await getMatchCards(page).nth(1).click();
  await capture(page, 'post-03-loading');

  await pendingRoutes[0].continue({ url: `${process.env.E2E_API_URL}/posts/${randomUUID()}` });
  await expect(page.getByText(t('ui.unavailable.title'))).toBeVisible();
  await capture(page, 'post-04-unavailable');
});
