import { pressButton } from './profile-steps';

/** Fills in the required fields of the post editor, without saving. */
export const fillPost = async (page, t) => {
  await page.getByRole('checkbox', { name: t('services.cooking') }).click();
  await page.getByRole('checkbox', { name: t('services.childcare') }).click();
  await page.getByLabel(t('profile.amount.min')).fill('4,000');
  await page.getByLabel(t('profile.amount.max')).fill('6 000');
};

/** Opens the menu of the first post under "My posts". */
export const openPostMenu = async (page, t) => {
  await page.getByRole('tab', { name: t('matching.views.posts') }).click();
  const name = new RegExp(t('posts.menu.open', { title: '.+' }));
  await page.getByRole('button', { name }).first().click();
};

export const runPostAction = async (page, t, action) => {
  await openPostMenu(page, t);
  await pressButton(page, t(`posts.actions.${action}.label`));
  await page
    .getByRole('dialog')
    .filter({ hasText: t(`posts.actions.${action}.title`) })
    .getByRole('button', { name: t(`posts.actions.${action}.label`) })
    .click();
  await page.getByText(t(`posts.actions.${action}.done`)).waitFor();
};

/** Returns the ranked cards of a Home. Their order holds until FlashList recycles them. */
export const getMatchCards = (page) => page.getByRole('button').filter({ hasText: /\d+%/ });
