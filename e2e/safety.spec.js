import { createReports } from './support/account';
import { createConnectedPair } from './support/chat';
import { expect, test } from './support/fixtures';
import { createUniquelyNamedPair } from './support/profile-steps';

test('acceptance check 8: a block ends the connection for both users', async ({
  api,
  openAccount,
}) => {
  const { family, helper } = await createConnectedPair(api);
  const [familyApp, helperApp] = await Promise.all([openAccount(family), openAccount(helper)]);
  await helperApp.openChat(family);
  await expect(helperApp.composer).toBeVisible();

  await familyApp.selectChatAction(helper, 'block');
  await familyApp.pressButton('safety.block.confirm');

  await expect(familyApp.getMessage('chat.closed.ended')).toBeVisible();
  await expect(helperApp.getMessage('chat.closed.ended')).toBeVisible();
});

test("acceptance check 8: a block removes each user from the other's matches", async ({
  api,
  openAccount,
}) => {
  const { family, helper, post } = await createUniquelyNamedPair(api);
  await api.createActiveConnection(helper, family, post);
  const [familyApp, helperApp] = await Promise.all([openAccount(family), openAccount(helper)]);
  await expect(helperApp.getCard(family)).toBeVisible();

  await familyApp.getCard(helper).click();
  await familyApp.pressButton('profile.detail.block');
  await familyApp.pressButton('safety.block.confirm');

  await expect(familyApp.getMessage('matching.views.matches')).toBeVisible();
  await expect(familyApp.getCard(helper)).toBeHidden();
  await helperApp.reloadRanking();
  await expect(helperApp.getCard(family)).toBeHidden();
});

test('acceptance check 12: the third report hides the helper from the matches', async ({
  api,
  openAccount,
  t,
}) => {
  const { family, helper } = await createUniquelyNamedPair(api);
  await createReports(api, helper, 2);
  const app = await openAccount(family);

  await app.getCard(helper).click();
  await app.pressButton('profile.detail.report');
  await app.selectOption(t('safety.reasons.fraud.title'));
  await app.pressButton('safety.report.submit');

  await expect(app.getMessage('safety.sent.title')).toBeVisible();
  await app.reloadRanking();
  await expect(app.getCard(helper)).toBeHidden();
});

test('acceptance check 12: the helper sees a notice until the reports are resolved', async ({
  api,
  runSql,
  openAccount,
}) => {
  const helper = await api.createHelper();
  await createReports(api, helper, 3);
  const app = await openAccount(helper);
  await expect(app.getMessage('safety.underReview.helper')).toBeVisible();

  await runSql("UPDATE reports SET state = 'dismissed' WHERE subject_id = $1", [helper.id]);

  await app.reloadRanking();
  await expect(app.getMessage('safety.underReview.helper')).toBeHidden();
});

test('a report from a chat offers a block and appears in the Safety centre', async ({
  api,
  openAccount,
  t,
}) => {
  const { family, helper } = await createConnectedPair(api);
  const app = await openAccount(helper);

  await app.selectChatAction(family, 'report');
  await app.selectOption(t('safety.reasons.harassment.title'));
  await app.pressButton('safety.report.submit');
  await app.pressButton('safety.sent.blockToo', { name: family.displayName });
  await app.pressButton('safety.block.confirm');
  await app.openTab('safety');

  await expect(app.getMessage('safety.states.open.label')).toBeVisible();
  expect((await api.sendJson(helper, 'GET', '/blocks')).items).toMatchObject([
    { blockedId: family.id },
  ]);
});

test('a suspension in SQL signs the user out and leaves the safety tips', async ({
  api,
  runSql,
  openAccount,
}) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openTab('me');

  await runSql("UPDATE users SET status = 'suspended' WHERE id = $1", [helper.id]);

  await expect(app.getMessage('auth.suspended.title')).toBeVisible();
  await app.pressButton('auth.safetyTips');
  await expect(app.getButton('safety.emergency.police', { number: '991' })).toBeVisible();
});

test('a tip opens signed out and offline', async ({ openAccount }) => {
  const app = await openAccount(null);
  await app.pressButton('auth.safetyTips');
  await app.setOffline(true);

  await app.pressRow('safety.tips.workAbroad.title');

  await expect(app.getMessage('safety.tips.workAbroad.passport')).toBeVisible();
});
