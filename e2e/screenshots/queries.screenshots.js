import { createConnectedPair } from '../support/chat';
import { getMatchCards } from '../support/post-steps';
import { test } from '../support/screenshot-fixtures';

const NOT_FOUND_RESPONSE = { status: 404, json: { error: 'not_found', message: 'Not found' } };

const openFirstMatch = ({ page }) => getMatchCards(page).first().click();

/** `openParent` runs online. `openScreen` then causes the first request that matches `url`. */
const SCREENS = {
  matches: {
    role: 'family',
    url: '**/matches?*',
    openScreen: async ({ page }, { t }) => {
      await page.getByRole('button', { name: t('matching.selectPost') }).click();
      await page.getByRole('radio').last().click();
    },
  },
  profile: { role: 'family', url: '**/users/*', openScreen: openFirstMatch },
  post: { role: 'helper', url: '**/posts/*', openScreen: openFirstMatch },
  'post-editor': {
    role: 'family',
    url: '**/posts/*',
    canBeUnavailable: true,
    openScreen: async (app) => {
      await app.pressRow('matching.views.posts');
      await app.pressButton('posts.edit');
    },
  },
  chat: {
    role: 'helper',
    url: '**/connections/**',
    canBeUnavailable: true,
    openParent: async (app, { family }) => {
      await app.openList('active');
      await app.getText(family.displayName).waitFor();
    },
    openScreen: (app, { family }) => app.getText(family.displayName).click(),
  },
  review: {
    role: 'helper',
    url: '**/review',
    canBeUnavailable: true,
    openParent: (app, { family }) => app.openChat(family),
    openScreen: async (app, { family }) => {
      await app.openMenu(family);
      await app.pressButton('connections.menu.review');
    },
  },
  reviews: {
    role: 'helper',
    url: '**/reviews*',
    canBeUnavailable: true,
    openParent: (app) => app.openTab('me'),
    openScreen: (app) => app.pressRow('reviews.list.ownTitle'),
  },
  'blocked-users': {
    role: 'helper',
    url: '**/blocks*',
    openParent: (app) => app.openSettings(),
    openScreen: (app) => app.pressRow('settings.blocked.title'),
  },
};

for (const [name, screen] of Object.entries(SCREENS)) {
  test(name, async ({ api, openAccount, capture, captureState, t }) => {
    const users = await createConnectedPair(api);
    await api.createPost(users.family, { services: ['cooking'] });
    const app = await openAccount(users[screen.role]);
    await getMatchCards(app.page).first().waitFor();
    await screen.openParent?.(app, users);

    await app.setOffline(true);
    await screen.openScreen(app, { ...users, t });
    await captureState(app, 'ui.offline.message', `${name}-1-offline`);

    const pendingRoutes = [];
    await app.page.route(screen.url, (route) => pendingRoutes.push(route));
    await Promise.all([app.page.waitForRequest(screen.url), app.setOffline(false)]);
    await capture(app.page, `${name}-2-loading`);

    await app.page.route(screen.url, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await captureState(app, 'ui.error.title', `${name}-3-error`);

    if (!screen.canBeUnavailable) return;
    await app.page.route(screen.url, (route) => route.fulfill(NOT_FOUND_RESPONSE));
    await app.pressButton('ui.retry');
    await captureState(app, 'ui.unavailable.title', `${name}-4-unavailable`);
  });
}
