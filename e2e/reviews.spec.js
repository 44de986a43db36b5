import { setActiveHours } from './support/account';
import { createConnectedPair } from './support/chat';
import { expect, test } from './support/fixtures';

const createReviewablePair = async (api, runSql) => {
  const pair = await createConnectedPair(api);
  await setActiveHours(runSql, pair.connection, 25);
  return pair;
};

test('acceptance check 9: the review form is unavailable after 2 hours', async ({
  api,
  runSql,
  openAccount,
}) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await setActiveHours(runSql, connection, 2);
  const app = await openAccount(family);

  await app.selectChatAction(helper, 'review');

  await expect(app.getMessage('reviews.tooEarly.title')).toBeVisible();
  await expect(app.getButton('reviews.form.submit')).toBeHidden();
});

test('acceptance check 9: a review after 25 hours updates the rating average', async ({
  api,
  runSql,
  openAccount,
  t,
}) => {
  const { family, helper } = await createReviewablePair(api, runSql);
  const app = await openAccount(family);
  await app.selectChatAction(helper, 'review');

  await app.selectOption(t('reviews.starCount', { stars: 4 }));
  await app.page.getByRole('textbox', { name: t('reviews.form.comment') }).fill('Always on time.');
  await app.pressButton('reviews.form.submit');

  await app.openMenu(helper);
  await app.pressButton('connections.menu.profile');
  await expect(app.getText('4.0')).toBeVisible();
  await expect(app.getText('Always on time.')).toBeVisible();
});

test('acceptance check 9: a second visit edits the review instead of adding one', async ({
  api,
  runSql,
  openAccount,
  t,
}) => {
  const { family, helper, connection } = await createReviewablePair(api, runSql);
  await api.sendJson(helper, 'POST', '/reviews', { connectionId: connection.id, stars: 2 });
  const app = await openAccount(helper);
  await app.selectChatAction(family, 'review');

  await app.selectOption(t('reviews.starCount', { stars: 5 }));
  await app.pressButton('reviews.form.update');

  await expect(app.getMessage('reviews.form.saved')).toBeVisible();
  expect(await api.sendJson(helper, 'GET', `/users/${family.id}`)).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
  });
});

test('a review is locked after 7 days', async ({ api, runSql, openAccount }) => {
  const { family, helper, connection } = await createReviewablePair(api, runSql);
  const { id } = await api.sendJson(family, 'POST', '/reviews', {
    connectionId: connection.id,
    stars: 5,
  });
  await runSql("UPDATE reviews SET created_at = now() - interval '8 days' WHERE id = $1", [id]);
  const app = await openAccount(family);

  await app.selectChatAction(helper, 'review');

  await expect(app.getMessage('reviews.locked')).toBeVisible();
});
