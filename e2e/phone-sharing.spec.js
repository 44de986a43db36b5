import { createConnectedPair } from './support/chat';
import { expect, test } from './support/fixtures';
import { formatPhoneNumber } from '../mobile/utils/phone-number';

let family, helper, connection, helperApp;

const getNumber = (app, user) => app.getText(formatPhoneNumber(user.phone));

test.beforeEach(async ({ api, openAccount }) => {
  ({ family, helper, connection } = await createConnectedPair(api));
  helperApp = await openAccount(helper);
  await helperApp.openChat(family);
});

test('acceptance check 7: numbers appear only after both users share', async ({ openAccount }) => {
  const familyApp = await openAccount(family);
  await familyApp.openChat(helper);

  await helperApp.sharePhone();
  await expect(
    helperApp.getMessage('chat.phone.sharedByMe.title', { name: family.displayName }),
  ).toBeVisible();
  await expect(
    familyApp.getMessage('chat.phone.sharedByOther.title', { name: helper.displayName }),
  ).toBeVisible();
  await expect(getNumber(helperApp, family)).toBeHidden();
  await expect(getNumber(familyApp, helper)).toBeHidden();

  await familyApp.sharePhone();
  await expect(getNumber(helperApp, family)).toBeVisible();
  await expect(getNumber(familyApp, helper)).toBeVisible();
});

test.describe('a revealed number', () => {
  const CLOSING_ACTIONS = {
    'ends the connection': ({ api }) =>
      api.sendJson(family, 'POST', `/connections/${connection.id}/end`),
    'blocks the user': ({ api }) =>
      api.sendJson(family, 'POST', '/blocks', { blockedId: helper.id }),
    'deletes their account': ({ api }) => api.sendJson(family, 'DELETE', '/me'),
    'is suspended': ({ runSql }) =>
      runSql("UPDATE users SET status = 'suspended' WHERE id = $1", [family.id]),
  };

  test.beforeEach(async ({ api }) => {
    for (const user of [family, helper]) {
      await api.sendJson(user, 'POST', `/connections/${connection.id}/share-phone`);
    }
    await expect(getNumber(helperApp, family)).toBeVisible();
  });

  for (const [description, closeChat] of Object.entries(CLOSING_ACTIONS)) {
    test(`is hidden when its owner ${description}`, async ({ api, runSql }) => {
      await closeChat({ api, runSql });

      await expect(helperApp.getMessage('chat.phone.hiddenAgain.title')).toBeVisible();
      await expect(getNumber(helperApp, family)).toBeHidden();
    });
  }

  test('is hidden on reconnect after an end', async ({ api }) => {
    await helperApp.setOffline(true);
    await api.sendJson(family, 'POST', `/connections/${connection.id}/end`);

    await helperApp.setOffline(false);

    await expect(getNumber(helperApp, family)).toBeHidden();
  });

  test("is not in the device's storage", async () => {
    const readStorage = () => helperApp.page.evaluate(() => Object.values(localStorage).join());

    await expect.poll(readStorage).toContain('"hasSharedPhone":true,"otherHasSharedPhone":true');

    expect(await readStorage()).not.toContain(family.phone.slice(-9));
  });

  test('does not carry over to a new connection of the same pair', async ({ api }) => {
    await api.sendJson(family, 'POST', `/connections/${connection.id}/end`);
    await api.createActiveConnection(family, helper);

    await helperApp.getButton('ui.back').click();
    await helperApp.getMessage('connections.views.past').waitFor();
    await helperApp.getMessage('connections.row.noMessages').click();

    await expect(helperApp.getMessage('chat.phone.unshared.title')).toBeVisible();
  });
});
