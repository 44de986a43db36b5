import { createConnectedPair } from '../support/chat';
import { getMatchCards } from '../support/post-steps';
import { test } from '../support/screenshot-fixtures';

/** Holds the requests of the refresh, so that its indicator stays on the screen. */
const captureRefresh = async ({ page, pullToRefresh }, capture, name) => {
  await page.route(`${process.env.E2E_API_URL}/**`, () => {});
  await pullToRefresh();
  await page.getByTestId('refresh-indicator').waitFor();
  await capture(page, name);
};

let family, helper;

test.beforeEach(async ({ api }) => {
  ({ family, helper } = await createConnectedPair(api));
});

test('matches', async ({ openAccount, capture }) => {
  const app = await openAccount(family);
  await getMatchCards(app.page).first().waitFor();
  await captureRefresh(app, capture, 'matches');
});

test('jobs', async ({ openAccount, capture }) => {
  const app = await openAccount(helper);
  await getMatchCards(app.page).first().waitFor();
  await captureRefresh(app, capture, 'jobs');
});

test('profile', async ({ openAccount, capture }) => {
  const app = await openAccount(family);
  await getMatchCards(app.page).first().click();
  await app.getMessage('profile.match.title').waitFor();
  await captureRefresh(app, capture, 'profile');
});

test('post', async ({ openAccount, capture }) => {
  const app = await openAccount(helper);
  await getMatchCards(app.page).first().click();
  await app.getMessage('profile.match.title').waitFor();
  await captureRefresh(app, capture, 'post');
});

test('connections', async ({ openAccount, capture }) => {
  const app = await openAccount(helper);
  await app.openList('active');
  await app.getMessage('connections.row.noMessages').waitFor();
  await captureRefresh(app, capture, 'connections');
});

test('safety centre', async ({ openAccount, capture }) => {
  const app = await openAccount(helper);
  await app.openTab('safety');
  await app.getMessage('safety.reports.emptyMessage').waitFor();
  await captureRefresh(app, capture, 'safety');
});

test('me', async ({ openAccount, capture }) => {
  const app = await openAccount(helper);
  await app.openTab('me');
  await app.getMessage('profile.detail.experience').waitFor();
  await captureRefresh(app, capture, 'me');
});
