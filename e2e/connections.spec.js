import { createChatPage, createConnectedPair } from './support/chat';
import { expect, test } from './support/fixtures';

test.describe('a request', () => {
  let family, helper, familyApp, helperApp;

  test.beforeEach(async ({ api, openApp, t }) => {
    [family, helper] = await Promise.all([api.createFamily(), api.createHelper()]);
    familyApp = createChatPage(await openApp(family), t);
    helperApp = createChatPage(await openApp(helper), t);
    await familyApp.openList('incoming');
    await helperApp.openList('sent');
    await api.requestConnection(helper, family, await api.createPost(family));
    await expect(familyApp.getText(helper.displayName)).toBeVisible();
    await expect(helperApp.getText(family.displayName)).toBeVisible();
  });

  test('acceptance check 6: opens the chat only after it is accepted', async ({ t }) => {
    await helperApp.getText(family.displayName).click();
    await expect(helperApp.getText(t('connections.request.sent'))).toBeVisible();
    await expect(helperApp.getButton('connections.connect.openChat')).toBeHidden();

    await familyApp.getButton('connections.request.accept').click();
    await helperApp.getButton('connections.connect.openChat').click();

    await helperApp.sendMessage('ሰላም! ሰኞ መጀመር እችላለሁ።');
    await expect(familyApp.getText('ሰላም! ሰኞ መጀመር እችላለሁ።')).toBeVisible({ timeout: 3000 });
    await familyApp.sendMessage('Monday is good.');
    await expect(helperApp.getText('Monday is good.')).toBeVisible({ timeout: 3000 });
  });

  test("leaves the requester's list when it is declined", async ({ t }) => {
    await familyApp.getButton('connections.request.decline').click();
    await familyApp.getButton('connections.decline.confirm').click();

    await expect(helperApp.getText(t('connections.empty.sent.title'))).toBeVisible();
  });

  test("leaves the recipient's list when it is withdrawn", async ({ t }) => {
    await helperApp.getButton('connections.request.withdraw').click();
    await helperApp.getButton('connections.withdraw.confirm').click();

    await expect(familyApp.getText(t('connections.empty.incoming.title'))).toBeVisible();
  });
});

test('a connection that the other user ends moves to Past', async ({ api, openApp, t }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  const helperApp = createChatPage(await openApp(helper), t);
  await helperApp.openList('active');
  await expect(helperApp.getText(t('connections.row.noMessages'))).toBeVisible();

  await api.call(family, 'POST', `/connections/${connection.id}/end`);

  await expect(helperApp.getText(t('connections.views.past'))).toBeVisible();
  await expect(helperApp.getText(t('connections.empty.active.title'))).toBeVisible();
});
