import { createConnectedPair, insertMessages } from './support/chat';
import { expect, test } from './support/fixtures';

let family, helper, connection, helperApp;

const fetchStoredBodies = async (api) => {
  const { items } = await api.sendJson(family, 'GET', `/connections/${connection.id}/messages`);
  return items.map(({ body }) => body).reverse();
};

test.beforeEach(async ({ api, openAccount }) => {
  ({ family, helper, connection } = await createConnectedPair(api));
  helperApp = await openAccount(helper);
});

test('acceptance check 10: an offline message is queued and delivered once', async ({
  api,
  openAccount,
}) => {
  const familyApp = await openAccount(family);
  await familyApp.openChat(helper);
  await helperApp.openChat(family);
  await helperApp.setOffline(true);

  await helperApp.sendMessage('I am on my way.');
  await expect(helperApp.getStatusIcons('queued')).toBeVisible();
  await helperApp.setOffline(false);

  await expect(helperApp.getStatusIcons('read')).toBeVisible();
  await expect(familyApp.getText('I am on my way.')).toHaveCount(1);
  expect(await fetchStoredBodies(api)).toEqual(['I am on my way.']);
});

test('queued messages survive a restart in order', async ({ api }) => {
  await helperApp.openChat(family);
  await helperApp.setOffline(true);
  for (const body of ['One', 'Two', 'Three']) await helperApp.sendMessage(body);
  await expect(helperApp.getStatusIcons('queued')).toHaveCount(3);

  await helperApp.page.goto('about:blank');
  await helperApp.setOffline(false);
  await helperApp.page.goBack();

  await expect.poll(() => fetchStoredBodies(api)).toEqual(['One', 'Two', 'Three']);
});

test('a message whose acknowledgement is lost is stored once', async ({ api }) => {
  let acknowledgementCount = 0;
  await helperApp.openList('active');
  await helperApp.page.routeWebSocket('**/ws', (appSocket) => {
    appSocket.connectToServer().onMessage((data) => {
      const isAcknowledgement = JSON.parse(data).type === 'message.new';
      if (isAcknowledgement) acknowledgementCount += 1;
      if (isAcknowledgement && acknowledgementCount === 1) appSocket.close();
      else appSocket.send(data);
    });
  });
  await helperApp.page.reload();
  await helperApp.openChat(family);

  await helperApp.sendMessage('Selam');

  await expect.poll(() => acknowledgementCount).toBe(2);
  expect(await fetchStoredBodies(api)).toEqual(['Selam']);
  await expect(helperApp.getText('Selam')).toHaveCount(1);
});

test('a message queued for a connection that ends shows "Not sent"', async ({ api }) => {
  await helperApp.openChat(family);
  await helperApp.setOffline(true);
  await helperApp.sendMessage('Are you there?');

  await api.sendJson(family, 'POST', `/connections/${connection.id}/end`);
  await helperApp.setOffline(false);

  await expect(helperApp.getMessage('chat.status.refused')).toBeVisible();
  await expect(helperApp.composer).toBeHidden();
});

test('the unread count clears when the chat is read', async ({ openAccount, t }) => {
  const familyApp = await openAccount(family);
  const unreadBadge = familyApp.page.getByLabel(t('connections.row.unread', { unreadCount: 1 }));
  await familyApp.openList('active');
  await helperApp.openChat(family);
  await helperApp.sendMessage('Selam');

  await unreadBadge.click();
  await expect(helperApp.getStatusIcons('read')).toBeVisible();
  await familyApp.getButton('ui.back').click();

  await expect(unreadBadge).toHaveCount(0);
});

test.describe('a long history', () => {
  const scrollToFirstMessage = () =>
    expect(async () => {
      await helperApp.page.mouse.move(200, 500);
      await helperApp.page.mouse.wheel(0, -1500);
      await expect(helperApp.getText('Message 1')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });

  test.beforeEach(async ({ runSql }) => {
    const entries = Array.from({ length: 120 }, (_, index) => [family, `Message ${index + 1}`, 5]);
    await helperApp.openList('active');
    await insertMessages(runSql, connection, entries);
    await helperApp.getText(family.displayName).click();
    await expect(helperApp.getText('Message 119')).toBeInViewport();
  });

  test('loads page by page while the user scrolls up', async () => {
    await scrollToFirstMessage();

    await expect(helperApp.getButton('chat.history.loadEarlier')).toBeHidden();
  });

  test('keeps its last message in view when the list shrinks', async () => {
    await helperApp.page.setViewportSize({ width: 390, height: 500 });

    await expect(helperApp.getText('Message 120')).toBeInViewport({ ratio: 1 });
  });

  test('keeps its position when a message arrives while it is scrolled up', async ({
    openAccount,
    t,
  }) => {
    const familyApp = await openAccount(family);
    await familyApp.openChat(helper);
    await scrollToFirstMessage();

    await familyApp.sendMessage('Selam');
    await expect(
      familyApp.getText('Selam').locator('..').getByLabel(t('chat.status.read')),
    ).toBeVisible();

    await expect(helperApp.getText('Message 1')).toBeInViewport();
  });

  test('scrolls to a message that the user sends', async () => {
    await scrollToFirstMessage();

    await helperApp.sendMessage('Selam');

    await expect(helperApp.getText('Selam')).toBeInViewport();
  });
});
