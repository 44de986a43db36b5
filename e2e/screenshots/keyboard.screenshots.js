import { test } from '../support/screenshot-fixtures';
import { fillTextField, TEXT_FIELDS } from '../support/text-fields';

for (const [name, field] of Object.entries(TEXT_FIELDS)) {
  test(name, async ({ api, runSql, openAccount, t, capture }) => {
    const { app } = await fillTextField({ api, runSql, openAccount, t }, field);
    await capture(app.page, name);
  });
}

test('invalid phone number', async ({ openAccount, t, capture }) => {
  const { app } = await fillTextField({ openAccount, t }, TEXT_FIELDS['sign-in-phone']);
  await app.pressButton('auth.signIn.submit');
  await app.page.getByRole('alert').waitFor();
  await capture(app.page, 'sign-in-phone-invalid');
});

test('wrong code', async ({ openAccount, t, capture }) => {
  const field = { ...TEXT_FIELDS['sign-in-code'], text: '481000' };
  const { app } = await fillTextField({ openAccount, t }, field);
  await app.page.getByRole('alert').waitFor();
  await capture(app.page, 'sign-in-code-wrong');
});
