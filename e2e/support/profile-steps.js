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
