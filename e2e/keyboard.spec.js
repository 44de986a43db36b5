import { expect, test } from './support/fixtures';
import { fillTextField, TEXT_FIELDS } from './support/text-fields';
import { SPACING } from '../mobile/constants/theme';

// The least room: the longest language, with large text, on the smallest phone.
test.use({ language: 'om', fontScale: 1.5, phoneSize: '320x568' });

/** True if no header, footer or keyboard covers the last line of `element`. */
const isUncovered = (element) => {
  const { left, width, bottom } = element.getBoundingClientRect();
  return [bottom - 4, bottom - 30].every((y) =>
    element.contains(document.elementFromPoint(left + width / 2, y)),
  );
};

const measureGapToKeyboard = (element) =>
  document.querySelector('.keyboard-picture').getBoundingClientRect().top -
  element.getBoundingClientRect().bottom;

for (const [name, field] of Object.entries(TEXT_FIELDS)) {
  test(`${name} and its button stay above the keyboard`, async ({
    api,
    runSql,
    openAccount,
    t,
  }) => {
    const { app, input } = await fillTextField({ api, runSql, openAccount, t }, field);

    await expect.poll(() => input.evaluate(isUncovered)).toBe(true);
    const button = app.getButton(field.actionKey);
    await expect.poll(() => button.evaluate(measureGapToKeyboard)).toBeCloseTo(SPACING.md, 0);
  });
}

test('the last message stays above the keyboard', async ({ api, runSql, openAccount, t }) => {
  const field = TEXT_FIELDS['chat-phone-revealed'];

  const { app } = await fillTextField({ api, runSql, openAccount, t }, field);

  const statusIcon = app.getStatusIcons('read');
  await expect.poll(() => statusIcon.evaluate(measureGapToKeyboard)).toBeGreaterThan(0);
  await expect(statusIcon).toBeInViewport();
});

test('saving with the keyboard open scrolls to the first error', async ({
  api,
  openAccount,
  t,
}) => {
  const { app } = await fillTextField({ api, openAccount, t }, TEXT_FIELDS['post-notes']);

  await app.pressButton('posts.editor.submit');

  await expect(app.page.locator('.keyboard-picture')).toBeHidden();
  await expect(app.getMessage('profile.form.servicesRequired')).toBeInViewport();
});
