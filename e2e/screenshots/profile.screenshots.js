import {
  chooseArea,
  createMatchingPair,
  fillHelperProfile,
  openProfile,
  pressButton,
} from '../support/profile-steps';
import { expect, test } from '../support/screenshot-fixtures';

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });

const openOnboarding = async ({ openApp, t }, user, query) => {
  const page = await openApp(user, query);
  await expect(page.getByText(t('profile.editor.createTitle'))).toBeVisible();
  return page;
};

const pickPhoto = async (page, t, source) => {
  await pressButton(page, t('profile.photo.add'));
  await pressButton(page, t(`profile.photo.${source}`));
  await expect(page.getByText(t('profile.photo.change'))).toBeVisible();
};

const createReview = async ({ api, runSql }, { author, subject, ...review }) => {
  const { id } = await api.createActiveConnection(author, subject);
  await runSql("UPDATE connections SET responded_at = now() - interval '2 days' WHERE id = $1", [
    id,
  ]);
  await api.sendJson(author, 'POST', '/reviews', { connectionId: id, ...review });
};

const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

test('helper editor', async ({ api, openApp, capture, t }) => {
  const page = await openOnboarding({ openApp, t }, await api.createHelper({ hasProfile: false }));
  await capture(page, 'editor-01-empty');

  await pickPhoto(page, t, 'library');
  await fillHelperProfile(page, t);
  await page.getByText(t('profile.editor.intro.helper')).scrollIntoViewIfNeeded();
  await capture(page, 'editor-02-filled');
  await scrollToHeading(page, t('profile.editor.services'));
  await capture(page, 'editor-03-services');
  await scrollToHeading(page, t('profile.editor.availability'));
  await capture(page, 'editor-04-grid');

  await page.getByRole('tab', { name: t('profile.schedule.exactTimes') }).click();
  await pressButton(page, t('profile.schedule.addHours'));
  await page
    .getByRole('checkbox', { name: t('format.weekdays.6') })
    .last()
    .click();
  await scrollToHeading(page, t('profile.editor.availability'));
  await capture(page, 'editor-05-exact-times');
  await page.getByRole('tab', { name: t('profile.schedule.grid') }).click();
  await capture(page, 'editor-06-partial-cells', page.getByText(t('profile.schedule.partialHint')));

  await scrollToHeading(page, t('profile.editor.liveIn'));
  await capture(page, 'editor-07-terms');
  await capture(page, 'editor-08-bio', page.getByRole('switch'));

  await page.route('**/me/photo', (route) => route.abort());
  await pressButton(page, t('profile.editor.finish'));
  await expect(page.getByText(t('profile.photo.failure.title'))).toBeVisible();
  await capture(page, 'editor-09-photo-not-saved');
});

test('editor errors', async ({ api, openApp, capture, t }) => {
  const helper = await api.createHelper({ hasProfile: false });
  const page = await openOnboarding({ openApp, t }, helper, { denied: 'camera,location' });
  await pressButton(page, t('profile.editor.finish'));
  await capture(page, 'state-required');

  await pressButton(page, t('profile.photo.add'));
  await capture(page, 'state-photo-menu');
  await pressButton(page, t('profile.photo.camera'));
  await capture(page, 'state-camera-denied');

  await pressButton(page, t('profile.area.useLocation'));
  await scrollToHeading(page, t('profile.editor.area'));
  await capture(page, 'state-location-denied');

  await page.getByLabel(t('profile.editor.name'), { exact: true }).fill('Almaz');
  await chooseArea(page, t, 'Yeka');
  await pressButton(page, t('profile.editor.finish'));
  await expect(page.getByText(t('profile.form.servicesRequired'))).toBeInViewport();
  await capture(page, 'state-scrolled-to-error');
});

test('family editor', async ({ api, openApp, capture, t }) => {
  const page = await openOnboarding({ openApp, t }, await api.createFamily({ hasProfile: false }));
  await page.getByLabel(t('profile.editor.name'), { exact: true }).fill('Hanna Tesfaye');
  await pressButton(page, t('profile.area.label'));
  await capture(page, 'area-list');
  await pressButton(page, t('ui.close'));

  await pressButton(page, t('profile.area.useLocation'));
  await expect(page.getByText(t('profile.area.sheetTitle'))).toBeVisible();
  await capture(page, 'area-map');
  await pressButton(page, t('profile.area.typeName'));
  await page.getByLabel(t('profile.area.name')).fill('Gerji');
  await capture(page, 'area-typed-name');
  await pressButton(page, t('profile.area.confirm'));
  await pressButton(page, t('profile.editor.increase'));
  await capture(page, 'editor-10-family');

  await page.route('**/me/profile', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('profile.editor.finish'));
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture(page, 'state-refused');

  await page.context().setOffline(true);
  await expect(page.getByText(t('ui.needsInternet'))).toBeVisible();
  await capture(page, 'state-offline');
});

test('own profile', async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createHelper({ isAvailable: false }));
  await openTab(page, t('navigation.me'));
  await pressButton(page, t('settings.me.editProfile'));
  await pickPhoto(page, t, 'camera');
  await capture(page, 'editor-11-saved-profile');

  await pressButton(page, t('ui.close'));
  await capture(page, 'state-unsaved-changes');
  await pressButton(page, t('common.unsavedChanges.keepEditing'));

  const pendingRoutes = [];
  await page.route('**/me/profile', (route) => pendingRoutes.push(route));
  await pressButton(page, t('common.save'));
  await capture(page, 'state-submitting');
  await pendingRoutes[0].continue();

  await pressButton(page, t('settings.me.viewProfile'));
  await expect(page.getByText(t('profile.detail.ownProfile'))).toBeVisible();
  await expect(page.getByText(t('profile.editor.saved'))).toBeHidden();
  await capture(page, 'detail-11-own');
});

test('helper detail', async ({ api, runSql, openApp, capture, t }) => {
  const { family, helper } = await createMatchingPair(api, {
    services: ['cooking', 'childcare', 'laundry'],
  });
  await createReview(
    { api, runSql },
    {
      author: await api.createFamily({ displayName: 'Selam Girma' }),
      subject: helper,
      stars: 5,
      comment: 'Always on time, and our children love her cooking.',
    },
  );
  const page = await openApp(family);
  await openProfile(page, helper);
  await expect(page.getByText(t('profile.match.title'))).toBeVisible();
  await pressButton(page, t('ui.idVerified'));
  await capture(page, 'detail-03-badge');
  await pressButton(page, t('profile.badge.close'));
  await capture(page, 'detail-01-helper');
  await scrollToHeading(page, t('profile.detail.services'));
  await capture(page, 'detail-02-helper-scrolled');

  await page.context().setOffline(true);
  await capture(page, 'detail-04-offline');
});

test('weak match detail', async ({ api, openApp, capture, t }) => {
  const { family, helper, post } = await createMatchingPair(api, {
    displayName: 'Meron Gebremedhin Woldegiorgis',
    areaName: 'Nifas Silk-Lafto',
    services: ['cooking', 'cleaning'],
    availability: [1, 2, 3].map((day) => ({ day, start: '06:00', end: '18:00' })),
    liveIn: true,
    wageMin: 10000,
    wageMax: 12000,
    experienceYears: 12,
  });
  await api.requestConnection(helper, family, post);
  const page = await openApp(family);
  await openTab(page, t('navigation.connections'));
  await openProfile(page, helper);
  await expect(page.getByText(t('profile.match.liveInCap'))).toBeVisible();
  await capture(page, 'detail-05-long-name');
  await scrollToHeading(page, t('profile.match.title'));
  await capture(page, 'detail-06-weak-match');
});

test('family detail', async ({ api, openApp, capture, t }) => {
  const { family, helper } = await createMatchingPair(api);
  await api.createPost(family, { services: ['cleaning'], budgetMin: 2500, budgetMax: 3000 });
  await api.requestConnection(family, helper);
  const page = await openApp(helper);
  await openTab(page, t('navigation.connections'));
  await openProfile(page, family);
  await expect(page.getByText(t('profile.detail.household'))).toBeVisible();
  await capture(page, 'detail-07-family');
});

test('detail states', async ({ api, openApp, capture, t }) => {
  const { family, helper } = await createMatchingPair(api);
  const page = await openApp(family);
  const profileUrl = `**/users/${helper.id}?*`;
  const pendingRoutes = [];
  await page.route(profileUrl, (route) => pendingRoutes.push(route));
  await openProfile(page, helper);
  await capture(page, 'detail-08-loading');

  await page.route(profileUrl, (route) => route.abort());
  await pendingRoutes[0].abort();
  await expect(page.getByText(t('ui.error.title'))).toBeVisible();
  await capture(page, 'detail-09-error');

  await page.unrouteAll();
  await api.sendJson(helper, 'POST', '/blocks', { blockedId: family.id });
  await pressButton(page, t('ui.retry'));
  await expect(page.getByText(t('ui.unavailable.title'))).toBeVisible();
  await capture(page, 'detail-10-unavailable');
});
