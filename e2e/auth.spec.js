import { createPhoneNumber } from './support/api';
import { expect, test } from './support/fixtures';
import { enterCode, requestSignInCode } from './support/sign-in-steps';

test('a new number signs in with its code and reaches the role choice', async ({
  api,
  openApp,
  t,
}) => {
  const phone = createPhoneNumber();
  const page = await openApp(null);

  await requestSignInCode(page, t, phone);
  await enterCode(page, t, await api.getSignInCode(phone));

  await expect(page.getByText(t('auth.role.title'))).toBeVisible();
});

test('a session survives a restart', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createHelper({ isVerified: false }));
  const homeTab = page.getByRole('tab', { name: t('navigation.home') });
  await expect(homeTab).toBeVisible();

  await page.reload();

  await expect(homeTab).toBeVisible();
});
