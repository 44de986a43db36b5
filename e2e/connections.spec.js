import { createConnectedPair } from './support/chat';
import { expect, test } from './support/fixtures';

test.describe('a request', () => {
  let family, helper, familyApp, helperApp;

  test.beforeEach(async ({ api, openAccount }) => {
    [family, helper] = await Promise.all([api.createFamily(), api.createHelper()]);
    familyApp = await openAccount(family);
    helperApp = await openAccount(helper);
    await familyApp.openList('incoming');
    await helperApp.openList('sent');
    await api.requestConnection(helper, family, await api.createPost(family));
    await expect(familyApp.getText(helper.displayName)).toBeVisible();
    await expect(helperApp.getText(family.displayName)).toBeVisible();
  });

  test('acceptance check 6: opens the chat only after it is accepted', async () => {
    await helperApp.getText(family.displayName).click();
    await expect(helperApp.getMessage('connections.request.sent')).toBeVisible();
    await expect(helperApp.getButton('connections.connect.openChat')).toBeHidden();

    await familyApp.getButton('connections.request.accept').click();
    await helperApp.getButton('connections.connect.openChat').click();

    await helperApp.sendMessage('ሰላም! ሰኞ መጀመር እችላለሁ።');
    await expect(familyApp.getText('ሰላም! ሰኞ መጀመር እችላለሁ።')).toBeVisible();
    await familyApp.sendMessage('Monday is good.');
    await expect(helperApp.getText('Monday is good.')).toBeVisible();
  });

  test("leaves the requester's list when it is declined", async () => {
    await familyApp.getButton('connections.request.decline').click();
    await familyApp.getButton('connections.decline.confirm').click();

    await expect(helperApp.getMessage('connections.empty.sent.title')).toBeVisible();
  });

  test("leaves the recipient's list when it is withdrawn", async () => {
    await helperApp.getButton('connections.request.withdraw').click();
    await helperApp.getButton('connections.withdraw.confirm').click();

    await expect(familyApp.getMessage('connections.empty.incoming.title')).toBeVisible();
  });
});

test('a connection that the other user ends moves to Past', async ({ api, openAccount }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  const helperApp = await openAccount(helper);
  await helperApp.openList('active');
  await expect(helperApp.getMessage('connections.row.noMessages')).toBeVisible();

  await api.sendJson(family, 'POST', `/connections/${connection.id}/end`);

  await expect(helperApp.getMessage('connections.views.past')).toBeVisible();
  await expect(helperApp.getMessage('connections.empty.active.title')).toBeVisible();
});
