import { expect, test } from './support/fixtures';
import {
  createMatchingPair,
  fillHelperProfile,
  openProfile,
  pressButton,
} from './support/profile-steps';

const finishOnboarding = async (page, t) => {
  await pressButton(page, t('profile.editor.finish'));
  await expect(page.getByText(t('profile.editor.createTitle'))).toBeHidden();
};

const fetchProfile = async (api, user) => (await api.sendJson(user, 'GET', '/me')).profile;

test('a helper creates her profile with a photo', async ({ api, openApp, t }) => {
  const helper = await api.createHelper({ hasProfile: false });
  const page = await openApp(helper);

  await fillHelperProfile(page, t);
  await page.getByRole('checkbox', { name: 'Saturday, Night' }).click();
  await pressButton(page, t('profile.photo.add'));
  await pressButton(page, t('profile.photo.library'));
  await expect(page.getByRole('button', { name: t('profile.photo.change') })).toBeVisible();
  await finishOnboarding(page, t);

  expect(await fetchProfile(api, helper)).toMatchObject({
    displayName: 'Almaz Kebede',
    photoUrl: expect.stringContaining(`/users/${helper.id}/photo`),
    areaName: 'Bole',
    services: ['cooking', 'childcare'],
    availability: [
      ...[1, 2, 3, 4, 5].map((day) => ({ day, start: '06:00', end: '18:00' })),
      { day: 6, start: '22:00', end: '06:00' },
    ],
    wageMin: 4500,
    wageMax: 5500,
  });
});

test('a family that denies location places the pin by hand', async ({ api, openApp, t }) => {
  const family = await api.createFamily({ hasProfile: false });
  const page = await openApp(family, { denied: 'location' });
  await page.getByLabel(t('profile.editor.name')).fill('Hanna');

  await pressButton(page, t('profile.area.useLocation'));
  await expect(page.getByText(t('profile.area.locationFailures.denied'))).toBeVisible();
  await pressButton(page, t('profile.area.openMap'));
  // The map opens on Arada, and its left edge is nearer to the centre of Addis Ketema.
  await page
    .getByRole('img', { name: t('profile.area.map') })
    .click({ position: { x: 10, y: 130 } });
  await pressButton(page, t('profile.area.confirm'));
  await finishOnboarding(page, t);

  expect(await fetchProfile(api, family)).toMatchObject({
    areaName: 'Addis Ketema',
    lat: 9.035,
    lng: 38.735,
  });
});

test("a helper's profile explains her score to a family", async ({ api, openApp, t }) => {
  const { family, helper } = await createMatchingPair(api);
  const page = await openApp(family);

  await openProfile(page, helper);

  await expect(page.getByText('For “Cooking and child care”')).toBeVisible();
  await expect(page.getByText('All 45 hours')).toBeVisible();
  await expect(page.getByText(t('profile.match.wageWithinBudget.family'))).toBeVisible();
});

test('an edited wage changes the explanation that a family sees', async ({ api, openApp, t }) => {
  const { family, helper } = await createMatchingPair(api);
  const helperPage = await openApp(helper);
  await helperPage.getByRole('tab', { name: t('navigation.me'), exact: true }).click();
  await pressButton(helperPage, t('settings.me.editProfile'));

  await helperPage.getByLabel(t('profile.amount.min')).fill('6,500');
  await helperPage.getByLabel(t('profile.amount.max')).fill('7000');
  await pressButton(helperPage, t('common.save'));
  await expect(helperPage.getByText(t('profile.editor.saved'))).toBeVisible();

  const familyPage = await openApp(family);
  await openProfile(familyPage, helper);
  await expect(familyPage.getByText('500 birr over your budget')).toBeVisible();
});
