import { createChatPage, insertMessages } from '../support/chat';
import { expect, test } from '../support/screenshot-fixtures';

const FAMILIES = [
  ['Hanna Tesfaye', {}],
  ['Dawit Bekele', { services: ['childcare'], budgetMin: 5000, budgetMax: 7000, areaName: 'Yeka' }],
  ['ሰላማዊት ገብረእግዚአብሔር ወልደማርያም', { services: ['eldercare'] }],
  ['Tolosa Gemechu', { services: ['cleaning', 'laundry'] }],
];

/** Returns `{family, connection}` for each of the first `count` families. */
const createConnections = (api, count, connect) =>
  Promise.all(
    FAMILIES.slice(0, count).map(async ([displayName, postFields]) => {
      const family = await api.createFamily({ displayName });
      return {
        family,
        connection: await connect(family, await api.createPost(family, postFields)),
      };
    }),
  );

test('empty lists', async ({ api, openApp, capture, t }) => {
  const app = createChatPage(await openApp(await api.createHelper()), t);
  for (const view of ['incoming', 'sent', 'active']) {
    await app.openList(view);
    await expect(app.getText(t(`connections.empty.${view}.title`))).toBeVisible();
    await capture(app.page, `${view}-empty`);
  }
});

test('unloaded lists', async ({ api, openApp, capture, t }) => {
  const app = createChatPage(await openApp(await api.createHelper()), t);
  await app.page.route('**/connections?*', () => {});
  await app.openList('active');
  await capture(app.page, 'list-loading');

  await app.page.route('**/connections?*', (route) => route.abort());
  await app.openList('sent');
  await expect(app.getText(t('ui.error.title'))).toBeVisible();
  await capture(app.page, 'list-error');

  await app.setOffline(true);
  await app.openList('incoming');
  await expect(app.getText(t('ui.offline.message'))).toBeVisible();
  await capture(app.page, 'list-offline');
});

test('incoming', async ({ api, runSql, openApp, capture, t }) => {
  const helper = await api.createHelper();
  const [, { connection }] = await createConnections(api, 2, (family, post) =>
    api.requestConnection(family, helper, post),
  );
  await runSql("UPDATE connections SET created_at = now() - interval '12 days' WHERE id = $1", [
    connection.id,
  ]);
  const app = createChatPage(await openApp(helper), t);
  await app.openList('incoming');
  await expect(app.getButton('connections.request.accept')).toHaveCount(2);
  await capture(app.page, 'incoming');

  await app.getButton('connections.request.decline').first().click();
  await capture(app.page, 'incoming-decline');

  await app.getButton('ui.cancel').click();
  await app.setOffline(true);
  await capture(app.page, 'incoming-offline');
});

test('sent', async ({ api, openApp, capture, t }) => {
  const helper = await api.createHelper();
  await createConnections(api, 3, (family, post) => api.requestConnection(helper, family, post));
  const app = createChatPage(await openApp(helper), t);
  await app.openList('sent');
  await expect(app.getButton('connections.request.withdraw').first()).toBeVisible();
  await capture(app.page, 'sent');
});

test('active and past', async ({ api, runSql, openApp, capture, t }) => {
  const helper = await api.createHelper();
  const [unread, answered, , ended] = await createConnections(api, 4, (family, post) =>
    api.createActiveConnection(helper, family, post),
  );
  await insertMessages(runSql, unread.connection, [
    [unread.family, 'Selam Almaz.', 6],
    [unread.family, 'Can we meet on Saturday morning?', 5],
  ]);
  await runSql('UPDATE messages SET read_at = NULL WHERE connection_id = $1', [
    unread.connection.id,
  ]);
  await insertMessages(runSql, answered.connection, [[helper, 'እሺ፣ አመሰግናለሁ።', 200]]);
  await runSql("UPDATE connections SET responded_at = now() - interval '9 days' WHERE id = $1", [
    ended.connection.id,
  ]);
  await api.sendJson(helper, 'POST', `/connections/${ended.connection.id}/end`);
  const app = createChatPage(await openApp(helper), t);
  await app.openList('active');
  await expect(app.getText(t('connections.views.past'))).toBeVisible();
  const dismissButton = app.getButton('notifications.prompt.dismiss');
  await capture(app.page, 'active-notification-prompt', dismissButton);

  await dismissButton.click();
  await capture(app.page, 'active');
});

test('Connect button', async ({ api, runSql, openApp, capture, t }) => {
  const helper = await api.createHelper();
  const [{ family, connection }] = await createConnections(api, 1, (requester, post) =>
    api.requestConnection(requester, helper, post),
  );
  const app = createChatPage(await openApp(helper), t);
  const captureState = async (name, locator) => {
    await expect(locator).toBeVisible();
    await capture(app.page, `button-${name}`);
  };
  await app.openList('incoming');
  await app.getText(family.displayName).click();
  await captureState(
    'incoming',
    app.getText(t('connections.request.incoming', { name: family.displayName })),
  );

  await api.sendJson(helper, 'POST', `/connections/${connection.id}/accept`);
  await captureState('active', app.getButton('connections.connect.openChat'));

  await api.sendJson(helper, 'POST', `/connections/${connection.id}/end`);
  await captureState('available', app.getButton('connections.connect.label'));

  await app.setOffline(true);
  await captureState('offline', app.getText(t('connections.connect.offline')));

  await app.setOffline(false);
  await app.getButton('connections.connect.label').click();
  await captureState('sent', app.getText(t('connections.request.sent')));

  await runSql(
    `INSERT INTO connections (id, requester_id, recipient_id, state, created_at)
     SELECT gen_random_uuid(), $1, $2, 'withdrawn', now() FROM generate_series(1, 19)`,
    [helper.id, family.id],
  );
  await runSql(
    "UPDATE connections SET state = 'withdrawn' WHERE requester_id = $1 AND state = 'requested'",
    [helper.id],
  );
  await captureState('daily-limit', app.page.getByText(t('errors.connection_request_limit')));

  await runSql("UPDATE users SET verification = 'none', verified_at = NULL WHERE id = $1", [
    helper.id,
  ]);
  await captureState('unverified', app.getText(t('connections.connect.unverified')));
});
