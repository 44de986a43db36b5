import { createUniqueName } from './support/api';
import { expect, test } from './support/fixtures';
import { getMatchCards, runPostAction } from './support/post-steps';
import { createMatchingPair, createUniquelyNamedPair, openProfile } from './support/profile-steps';

test('acceptance check 4: a full match at 3 km scores 98 and ranks first', async ({
  api,
  openApp,
}) => {
  const { family } = await createMatchingPair(api, { displayName: 'Full Match' });

  const page = await openApp(family);

  await expect(getMatchCards(page).first()).toContainText(/Full Match.*98%.*3 km/);
});

test('acceptance check 5: a live-in mismatch caps the score at 50', async ({
  api,
  openAccount,
}) => {
  // Few helpers offer this work at these hours, so the capped one is on the first page.
  const services = ['other'];
  const schedule = [{ day: 0, start: '02:00', end: '04:00' }];
  const { family, helper, post } = await createMatchingPair(api, {
    displayName: createUniqueName('Almaz'),
    services,
    availability: schedule,
  });
  await api.sendJson(family, 'PUT', `/posts/${post.id}`, {
    ...post,
    services,
    schedule,
    liveIn: true,
  });

  const app = await openAccount(family);

  await expect(app.getCard(helper)).toContainText(/50%.*Live-out only/);
});

test('acceptance check 11: a paused post leaves the job list until it is reopened', async ({
  api,
  openAccount,
  t,
}) => {
  const { family, helper } = await createUniquelyNamedPair(api);
  const [familyApp, helperApp] = await Promise.all([openAccount(family), openAccount(helper)]);
  await expect(helperApp.getCard(family)).toBeVisible();

  await runPostAction(familyApp.page, t, 'pause');
  await helperApp.reloadRanking();
  await expect(helperApp.getCard(family)).toBeHidden();

  await runPostAction(familyApp.page, t, 'reopen');
  await helperApp.reloadRanking();
  await expect(helperApp.getCard(family)).toBeVisible();
});

test('a restart without network shows the cached list and profile', async ({ api, openApp, t }) => {
  const { family, helper } = await createMatchingPair(api, { bio: 'A cached bio.' });
  const page = await openApp(family);
  await openProfile(page, helper);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('A cached bio.'));

  // The preview itself must still load, so only the API and the network status go offline.
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
  await openProfile(page, helper);

  await expect(page.getByText('A cached bio.')).toBeVisible();
  await expect(page.getByText(t('ui.offlineBar')).last()).toBeVisible();
  await expect(page.getByRole('button', { name: t('connections.connect.label') })).toBeDisabled();
});
