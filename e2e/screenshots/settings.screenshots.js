import { createReports } from '../support/account';
import { createConnectedPair } from '../support/chat';
import { expect, test } from '../support/screenshot-fixtures';

test('me', async ({ api, openAccount, captureState }) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openTab('me');
  await captureState(app, 'settings.me.title', '01-me-helper');

  await createReports(api, helper, 3);
  await app.page.reload();
  await app.openTab('me');
  await captureState(app, 'safety.underReview.helper', '02-me-under-review');

  const familyApp = await openAccount(await api.createFamily({ isVerified: false }));
  await familyApp.openTab('me');
  await captureState(familyApp, 'settings.me.title', '03-me-unverified-family');
});

test('preferences', async ({ api, openAccount, captureState }) => {
  const app = await openAccount(await api.createHelper(), {
    denied: 'notifications',
    unavailable: 'biometrics',
  });
  await app.openSettings();
  await captureState(app, 'settings.sections.locale', '04-notifications-denied');

  const sheets = [
    ['settings.language', '06-language'],
    ['settings.calendar.title', '07-calendar'],
    ['settings.clock.title', '08-clock'],
    ['settings.appLock.title', '09-no-screen-lock'],
  ];
  for (const [key, name] of sheets) {
    await app.pressRow(key);
    await captureState(app, key, name);
    await app.pressButton('ui.close');
  }
  await captureState(app, 'common.support', '05-account');

  await app.pressRow('settings.privacy.title');
  await captureState(app, 'settings.privacy.heading', '14-privacy');
  await captureState(app, 'settings.privacy.credits.towns', '15-privacy-credits');
});

test('app lock', async ({ api, openAccount, captureState }) => {
  const app = await openAccount(await api.createHelper());
  await app.openSettings();
  await app.getSwitch('settings.appLock.title').click();
  await expect(app.getSwitch('settings.appLock.title')).toBeChecked();
  await app.page.goto(`${app.page.url()}&denied=biometrics`);
  await captureState(app, 'settings.appLock.lockedTitle', '10-locked');
});

test('blocked users', async ({ api, openAccount, captureState }) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openSettings();
  await app.pressRow('settings.blocked.title');
  await captureState(app, 'settings.blocked.emptyTitle', '11-blocked-empty');

  for (const displayName of ['Yonas Haile', 'Woldemariam Gebreselassie']) {
    const { id: blockedId } = await api.createFamily({ displayName });
    await api.sendJson(helper, 'POST', '/blocks', { blockedId });
  }
  await app.page.reload();
  await app.openSettings();
  await app.pressRow('settings.blocked.title');
  await captureState(app, 'settings.blocked.hint', '12-blocked');
  await app.pressRow('settings.blocked.unblock');
  await captureState(app, 'settings.blocked.confirmMessage', '13-unblock');
});

test('account deletion', async ({ api, openAccount, captureState }) => {
  const app = await openAccount(await api.createHelper());
  await app.openSettings();
  await app.pressRow('settings.deletion.title');
  await captureState(app, 'settings.deletion.heading', '16-delete');
  await captureState(app, 'settings.deletion.groups.kept.idNumber', '17-delete-consequences');
  await app.pressButton('settings.deletion.submit');
  await captureState(app, 'settings.deletion.confirmTitle', '18-delete-confirmation');
});

test('notification prompt and sign-out', async ({ api, openAccount, captureState }) => {
  const { family, helper } = await createConnectedPair(api);
  const app = await openAccount(helper);
  await app.openList('active');
  await captureState(app, 'notifications.prompt.title', '19-notification-prompt');

  await app.openChat(family);
  await app.composer.waitFor();
  await app.setOffline(true);
  await app.sendMessage('Selam');
  await app.pressButton('ui.back');
  await app.openSettings();
  await app.pressRow('profile.signOut.label');
  await captureState(app, 'settings.signOut.message', '20-sign-out-unsent');
});
