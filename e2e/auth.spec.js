import { createPhoneNumber } from './support/api';
import { expect, test } from './support/fixtures';

test('a new number signs in with its code and reaches the role choice', async ({
  api,
  openApp,
  t,
}) => {
  const phone = createPhoneNumber();
  const page = await openApp(null);

  await page.getByLabel(t('auth.signIn.phoneLabel')).fill(phone.replace('+251', '0'));
  await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
  await expect(page.getByText(t('auth.code.title'))).toBeVisible();
  await page.getByLabel(t('auth.code.label')).fill(await api.getSignInCode(phone));

  await expect(page.getByText(t('auth.role.title'))).toBeVisible();
});

test('a session survives a restart', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createHelper({ isVerified: false }));
  const homeTab = page.getByRole('tab', { name: t('navigation.home') });
  await expect(homeTab).toBeVisible();

  await page.reload();

  await expect(homeTab).toBeVisible();
});
