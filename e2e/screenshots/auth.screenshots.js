import { createPhoneNumber } from '../support/api';
import { expect, test } from '../support/screenshot-fixtures';

const submitPhone = async (page, t, phone) => {
  await page.getByLabel(t('auth.signIn.phoneLabel')).fill(phone);
  await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
};

test('language', async ({ openApp, capture }) => {
  const page = await openApp(null, { language: null });
  await expect(page.getByText('Afaan Oromoo')).toBeVisible();
  await capture(page, 'language');
});

test('sign-in', async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
  await capture(page, 'sign-in');

  await submitPhone(page, t, '0911');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-invalid-number');

  await page.context().setOffline(true);
  await submitPhone(page, t, createPhoneNumber());
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await page.route('**/auth/request-code', () => {});
  await submitPhone(page, t, createPhoneNumber());
  await capture(page, 'sign-in-submitting');
});

test('code', async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  await submitPhone(page, t, createPhoneNumber());
  await page.getByLabel(t('auth.code.label')).fill('481');
  await capture(page, 'code');

  await page.getByLabel(t('auth.code.label')).fill('481000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'code-wrong');
});

test('role', async ({ openApp, capture, t }) => {
  const page = await openApp({ phone: createPhoneNumber() });
  await page.getByRole('radio', { name: t('auth.role.helper.title') }).click();
  await capture(page, 'role');
});

test('idle account', async ({ api, runSql, openApp, capture, t }) => {
  const helper = await api.createHelper();
  await runSql("UPDATE users SET last_active_at = now() - interval '200 days' WHERE id = $1", [
    helper.id,
  ]);
  const page = await openApp(null);
  await submitPhone(page, t, helper.phone);
  await expect(page.getByText(t('auth.code.title'))).toBeVisible();
  await page.getByLabel(t('auth.code.label')).fill(await api.getSignInCode(helper.phone));
  await expect(page.getByText(t('auth.confirmAccount.title'))).toBeVisible();
  await capture(page, 'idle-account');

  await page.getByRole('button', { name: t('auth.detachAccount.action') }).click();
  await capture(page, 'idle-account-detach');
});

test('suspended', async ({ api, runSql, openApp, capture, t }) => {
  const helper = await api.createHelper();
  const page = await openApp(helper);
  await expect(page.getByRole('tablist').last()).toBeVisible();
  await runSql("UPDATE users SET status = 'suspended' WHERE id = $1", [helper.id]);
  await page.reload();
  await expect(page.getByText(t('auth.suspended.title'))).toBeVisible();
  await capture(page, 'suspended');
});

test('expired session', async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createHelper());
  await expect(page.getByRole('tablist').last()).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('secure.token'));
  await page.reload();
  await expect(page.getByText(t('auth.expired.title'))).toBeVisible();
  await capture(page, 'session-expired');
});

test('unloaded account', async ({ api, openApp, capture, t }) => {
  const page = await openApp(null);
  await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
  const { phone } = await api.createHelper();
  await page.route('**/me', (route) => route.abort());
  await page.goto(`${page.url()}&${new URLSearchParams({ signInAs: phone })}`);
  await expect(page.getByText(t('ui.error.title'))).toBeVisible();
  await capture(page, 'account-error');
});

test('crash recovery', async ({ api, openApp, capture, t }) => {
  const page = await openApp(await api.createHelper());
  const malformedPage = { items: [null], nextCursor: null };
  await page.route('**/reports*', (route) => route.fulfill({ json: malformedPage }));
  await page.getByRole('tab', { name: t('navigation.safety'), exact: true }).click();
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture(page, 'crash');
});
