import { createConnectedPair, insertMessages } from './support/chat';
import { expect, test } from './support/fixtures';
import { getTranslator } from './support/translations';

const deleteAccount = async (app) => {
  await app.openSettings();
  await app.pressRow('settings.deletion.title');
  await app.pressButton('settings.deletion.submit');
  await app.pressButton('settings.deletion.confirm');
};

test('a new language applies at once and is saved on the server', async ({ api, openAccount }) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openSettings();

  await app.pressRow('settings.language');
  await app.selectOption('Afaan Oromoo');

  await expect(app.getText(getTranslator('om')('settings.title'))).toBeVisible();
  await expect.poll(() => api.sendJson(helper, 'GET', '/me')).toMatchObject({ language: 'om' });
});

test('a notification toggle is saved on the server', async ({ api, openAccount }) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openSettings();

  await app.getSwitch('notifications.toggles.messages').click();

  await expect
    .poll(() => api.sendJson(helper, 'GET', '/me'))
    .toMatchObject({ notificationSettings: { requests: true, messages: false } });
});

test('the tab counts a new request while notifications are denied', async ({
  api,
  openAccount,
  t,
}) => {
  const [family, helper] = await Promise.all([api.createFamily(), api.createHelper()]);
  const app = await openAccount(helper, { denied: 'notifications' });
  await app.openTab('me');

  await api.requestConnection(family, helper);

  const name = t('navigation.connectionsWithCount', { newCount: 1 });
  await expect(app.page.getByRole('tab', { name })).toBeVisible();
});

test('the app lock covers the next launch', async ({ api, openAccount }) => {
  const app = await openAccount(await api.createHelper());
  await app.openSettings();
  await app.getSwitch('settings.appLock.title').click();
  await expect(app.getSwitch('settings.appLock.title')).toBeChecked();

  await app.page.goto(`${app.page.url()}&denied=biometrics`);

  await expect(app.getMessage('settings.appLock.lockedTitle')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveCount(0);
});

test('unblocking removes the user from the blocked list', async ({ api, openAccount, t }) => {
  const [family, helper] = await Promise.all([api.createFamily(), api.createHelper()]);
  await api.sendJson(family, 'POST', '/blocks', { blockedId: helper.id });
  const app = await openAccount(family);
  await app.openSettings();
  await app.pressRow('settings.blocked.title');

  await app.getText(t('settings.blocked.unblock')).click();
  await app.pressButton('settings.blocked.unblock');

  await expect(app.getMessage('settings.blocked.emptyTitle')).toBeVisible();
});

test('deleting the account returns to Sign-in', async ({ api, openAccount }) => {
  const app = await openAccount(await api.createHelper());

  await deleteAccount(app);

  await expect(app.getMessage('settings.deletion.done')).toBeVisible();
  await expect(app.getButton('auth.safetyTips')).toBeVisible();
});

test('the other user keeps the messages of a deleted account', async ({
  api,
  runSql,
  openAccount,
}) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await insertMessages(runSql, connection, [[helper, 'I can start on Monday.', 10]]);
  const [familyApp, helperApp] = await Promise.all([openAccount(family), openAccount(helper)]);
  await familyApp.openChat(helper);

  await deleteAccount(helperApp);

  await expect(familyApp.getMessage('chat.closed.deletedUser')).toBeVisible();
  await expect(familyApp.getText('Deleted user')).toBeVisible();
  await expect(familyApp.getText('I can start on Monday.')).toBeVisible();
});
