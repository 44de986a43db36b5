import { createChatPage, createConnectedPair, insertMessages } from '../support/chat';
import { expect, test } from '../support/screenshot-fixtures';

let family, helper, connection, app;

const postAction = (api, user, action) =>
  api.sendJson(user, 'POST', `/connections/${connection.id}/${action}`);

const openConversation = async (runSql) => {
  await insertMessages(runSql, connection, [
    [family, 'Selam Almaz. We have two children, aged 3 and 6.', 1500],
    [helper, 'ሰላም! ሰኞ መጀመር እችላለሁ።', 1490],
    [family, 'Very good.', 32],
    [family, 'Can we meet on Saturday morning?', 31],
    [helper, 'Yes. I will come with my sister.', 20],
  ]);
  await app.openChat(family);
  await expect(app.getText('Very good.')).toBeVisible();
};

test.beforeEach(async ({ api, openApp, t }) => {
  ({ family, helper, connection } = await createConnectedPair(api));
  app = createChatPage(await openApp(helper), t);
});

test('loading', async ({ capture, t }) => {
  await app.page.route('**/messages*', () => {});
  await app.openChat(family);
  await expect(app.composer).toBeVisible();
  await capture(app.page, 'chat-loading');

  await app.setOffline(true);
  await app.page.route('**/messages*', (route) => route.abort());
  await app.setOffline(false);
  await expect(app.getText(t('ui.error.title'))).toBeVisible();
  await capture(app.page, 'chat-error');
});

test('first message', async ({ capture, t }) => {
  await app.openChat(family);
  await expect(app.getText(t('chat.empty.title'))).toBeVisible();
  await capture(app.page, 'chat-empty');
});

test('earlier messages', async ({ capture, runSql, t }) => {
  const entries = Array.from({ length: 60 }, (_, index) =>
    index % 2 ? [helper, 'እሺ፣ አመሰግናለሁ።', 60 - index] : [family, 'See you tomorrow.', 60 - index],
  );
  await insertMessages(runSql, connection, entries);
  await app.openChat(family);
  await app.getStatusIcons('read').last().hover();
  await app.page.route('**/messages*', (route) => route.abort());
  await app.getButton('chat.history.loadEarlier').scrollIntoViewIfNeeded();
  const notice = app.getText(t('errors.network_error'));
  await expect(notice).toBeVisible();
  await capture(app.page, 'chat-earlier-messages', notice);
});

test('composer', async ({ capture, runSql }) => {
  await openConversation(runSql);
  await app.composer.fill('ሰላም '.repeat(501));
  await capture(app.page, 'message-too-long');

  await app.sendMessage('0911 23 45 67');
  await capture(app.page, 'message-with-phone-number');
});

test('delivery', async ({ api, capture, runSql, t }) => {
  await openConversation(runSql);
  await app.sendMessage('እሺ፣ አመሰግናለሁ።');
  await expect(app.getStatusIcons('sent')).toBeVisible();
  await app.setOffline(true);
  await app.sendMessage('See you then.');
  await capture(app.page, 'message-queued');

  await postAction(api, family, 'end');
  await app.setOffline(false);
  await expect(app.getText(t('chat.status.refused'))).toBeVisible();
  await capture(app.page, 'message-not-sent');

  await app.getText(t('chat.status.refused')).click();
  await capture(app.page, 'message-not-sent-options');
});

test('sharing first', async ({ capture, runSql, t }) => {
  await openConversation(runSql);
  await capture(app.page, 'phone-1-neither-shared');

  await app.getButton('chat.phone.share').click();
  await capture(app.page, 'phone-2-confirmation');

  await app.getButton('chat.phone.confirm.submit').click();
  await expect(
    app.getText(t('chat.phone.sharedByMe.title', { name: family.displayName })),
  ).toBeVisible();
  await capture(app.page, 'phone-3-shared-by-me');
});

test('sharing second', async ({ api, capture, runSql, t }) => {
  await runSql("UPDATE connections SET responded_at = now() - interval '2 days' WHERE id = $1", [
    connection.id,
  ]);
  await postAction(api, family, 'share-phone');
  await openConversation(runSql);
  await capture(app.page, 'phone-4-shared-by-other');

  await app.sharePhone();
  // hover() waits until the reveal animation has stopped moving the button.
  await app.getButton('chat.phone.call').hover();
  await capture(app.page, 'phone-5-revealed');

  await app.openMenu(family);
  await capture(app.page, 'chat-menu');

  await app.getButton('connections.menu.end').click();
  await capture(app.page, 'chat-end-confirmation');

  await app.getButton('ui.cancel').click();
  await postAction(api, family, 'end');
  await expect(app.getText(t('chat.closed.ended'))).toBeVisible();
  await capture(app.page, 'phone-6-hidden-after-end');
});

test('other user leaves', async ({ api, capture, runSql, t }) => {
  await openConversation(runSql);
  await api.sendJson(family, 'DELETE', '/me');
  await expect(app.getText(t('chat.closed.deletedUser'))).toBeVisible();
  await capture(app.page, 'chat-deleted-user');
});

// Only a notification opens the chat of a request, and the preview receives none.
test('requested', async ({ capture, t }) => {
  await app.page.route(`**/connections/${connection.id}`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), state: 'requested', isChatOpen: false };
    await route.fulfill({ response, json });
  });
  await app.openChat(family);
  await expect(app.getText(t('chat.empty.requestedTitle'))).toBeVisible();
  await capture(app.page, 'chat-requested');
});
