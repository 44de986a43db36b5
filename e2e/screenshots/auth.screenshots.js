import { createPhoneNumber } from '../support/api';
import { openIdleAccount } from '../support/screens';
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

test('idle account', async ({ api, runSql, openAccount, capture, t }) => {
  const { page } = await openIdleAccount({ api, runSql, openAccount, t });
  await capture(page, 'idle-account');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await capture(page, 'idle-account-invalid', page.getByRole('alert'));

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
  const pendingRoutes = [];
  await page.route('**/me', (route) => pendingRoutes.push(route));
  await page.goto(`${page.url()}&${new URLSearchParams({ signInAs: phone })}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'account-loading');

  await page.route('**/me', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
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
