import { createUniqueName } from './api';

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const chooseArea = async (page, t, areaName) => {
  await pressButton(page, t('profile.area.label'));
  await pressButton(page, t(`areas.${areaName}`));
};

/** Fills in the required fields of the helper's profile editor, without saving. */
export const fillHelperProfile = async (page, t) => {
  await page.getByLabel(t('profile.editor.name'), { exact: true }).fill('Almaz Kebede');
  await chooseArea(page, t, 'Bole');
  await page.getByRole('checkbox', { name: t('services.cooking') }).click();
  await page.getByRole('checkbox', { name: t('services.childcare') }).click();
  await pressButton(page, t('profile.schedule.presets.workweek'));
  await page.getByLabel(t('profile.amount.min')).fill('4 500');
  await page.getByLabel(t('profile.amount.max')).fill('5,500');
};

/** Creates a family, its post and a helper 3 km away, far from other tests' users. */
export const createMatchingPair = async (api, helperOptions, familyOptions) => {
  const { lat, lng } = await api.findVacantLocation();
  const family = await api.createFamily({ lat, lng, ...familyOptions });
  const helper = await api.createHelper({ lat: lat + 0.025, lng, ...helperOptions });
  return { family, helper, post: await api.createPost(family, { lat, lng }) };
};

/** For a test that expects a card to disappear, since distant users are listed too. */
export const createUniquelyNamedPair = (api) =>
  createMatchingPair(
    api,
    { displayName: createUniqueName('Almaz') },
    { displayName: createUniqueName('Hanna') },
  );

/** Opens the profile from the first card on the current tab that names `user`. */
export const openProfile = (page, user) =>
  page
    .getByRole('button', { name: new RegExp(`^${user.displayName}`) })
    .first()
    .click();
