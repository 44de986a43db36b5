import { setActiveHours } from '../support/account';
import { createConnectedPair } from '../support/chat';
import { test } from '../support/screenshot-fixtures';

const COMMENT = 'Always on time, and the children love her. Her shiro is the best we have had.';
const REVIEWS = [
  { displayName: 'Selam Girma', stars: 4, comment: '' },
  { displayName: 'ዳዊት በቀለ', stars: 5, comment: 'በጣም ታማኝና ጠንቃቃ ናት። ለእናቴ ጥሩ እንክብካቤ አድርጋለች።' },
  { displayName: 'Hanna Tesfaye', stars: 5, comment: COMMENT },
];

test('unavailable review', async ({ api, openAccount, captureState }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  const app = await openAccount(family);
  await app.selectChatAction(helper, 'review');
  await captureState(app, 'reviews.tooEarly.title', '01-too-early');

  await api.sendJson(family, 'POST', `/connections/${connection.id}/end`);
  const helperApp = await openAccount(helper);
  await helperApp.selectChatAction(family, 'review');
  await captureState(helperApp, 'reviews.notAllowed', '02-not-allowed');
});

test('review form', async ({ api, runSql, openAccount, captureState, t }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await setActiveHours(runSql, connection, 25);
  const app = await openAccount(family);
  await app.selectChatAction(helper, 'review');
  await captureState(app, 'reviews.form.starsHint', '03-empty');

  const comment = app.page.getByRole('textbox', { name: t('reviews.form.comment') });
  await comment.fill('0911 23 45 67');
  await app.pressButton('reviews.form.submit');
  await captureState(app, 'reviews.form.starsRequired', '04-errors');

  await app.selectOption(t('reviews.starCount', { stars: 5 }));
  await comment.fill(COMMENT);
  await app.pressButton('reviews.form.submit');
  await app.getMessage('reviews.form.saved').waitFor();
  await app.page.reload();
  await app.selectChatAction(helper, 'review');
  await captureState(app, 'reviews.form.update', '05-editable');

  await app.setOffline(true);
  await captureState(app, 'ui.offlineBar', '06-offline');

  await runSql("UPDATE reviews SET created_at = now() - interval '8 days' WHERE author_id = $1", [
    family.id,
  ]);
  await app.setOffline(false);
  await app.page.reload();
  await app.selectChatAction(helper, 'review');
  await captureState(app, 'reviews.locked', '07-locked');
});

test('unsaved review', async ({ api, runSql, openAccount, captureState, t }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await setActiveHours(runSql, connection, 25);
  const app = await openAccount(family);
  await app.selectChatAction(helper, 'review');
  await app.selectOption(t('reviews.starCount', { stars: 4 }));

  const pendingRoutes = [];
  await app.page.route('**/reviews', (route) => pendingRoutes.push(route));
  await app.pressButton('reviews.form.submit');
  await captureState(app, 'reviews.form.submit', '13-submitting');

  await pendingRoutes[0].abort();
  await captureState(app, 'errors.network_error', '14-refused');

  await app.pressButton('ui.close');
  await captureState(app, 'common.unsavedChanges.keepEditing', '15-unsaved-changes');
});

test('review list', async ({ api, runSql, openAccount, captureState }) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openTab('me');
  await app.pressRow('reviews.list.ownTitle');
  await captureState(app, 'reviews.list.emptyMessage', '08-list-empty');

  for (const { displayName, ...review } of REVIEWS) {
    const family = await api.createFamily({ displayName });
    const connection = await api.createActiveConnection(family, helper);
    await setActiveHours(runSql, connection, 25);
    await api.sendJson(family, 'POST', '/reviews', { connectionId: connection.id, ...review });
  }
  await app.page.reload();
  await app.openTab('me');
  await app.pressRow('reviews.list.ownTitle');
  await captureState(app, 'reviews.list.source', '09-list');

  await app.pressButton('ui.back');
  await app.pressButton('settings.me.viewProfile');
  await app
    .getButton('reviews.list.seeAll', { ratingCount: REVIEWS.length })
    .scrollIntoViewIfNeeded();
  await captureState(app, 'reviews.list.title', '10-on-profile');
});

test('loading and error', async ({ api, openAccount, captureState }) => {
  const { family, helper } = await createConnectedPair(api);
  const app = await openAccount(family);
  const pendingRoutes = [];
  await app.page.route('**/review', (route) => pendingRoutes.push(route));
  await app.selectChatAction(helper, 'review');
  await captureState(app, 'reviews.title', '11-loading');

  await app.page.route('**/review', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureState(app, 'ui.error.title', '12-error');
});
