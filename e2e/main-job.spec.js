import { createIdNumber, createPhoneNumber, createUniqueName } from './support/api';
import { createChatPage } from './support/chat';
import { expect, test } from './support/fixtures';
import { fillPost, getMatchCards } from './support/post-steps';
import { chooseArea, fillHelperProfile, pressButton } from './support/profile-steps';
import { enterCode, requestSignInCode } from './support/sign-in-steps';
import { createVerificationSteps } from './support/verification-steps';
import { formatPhoneNumber } from '../mobile/utils/phone-number';

const AREA_NAME = 'Hawassa';

const signUpAndVerify = async ({ api, openApp, t }, { role, phone }) => {
  const page = await openApp(null, { language: null });
  await page.getByRole('button', { name: 'English' }).click();
  await requestSignInCode(page, t, phone);
  await enterCode(page, t, await api.getSignInCode(phone));
  await page.getByText(t(`auth.role.${role}.title`)).click();
  await pressButton(page, t(`auth.role.${role}.submit`));

  const verification = createVerificationSteps(page, t);
  await verification.giveConsent();
  await verification.completeSteps(createIdNumber());
  await pressButton(page, t('verification.submit.send'));
  await verification.expectHeading('verification.verified.title', { timeout: 60_000 });
  await pressButton(page, t('common.continue'));
  return createChatPage(page, t);
};

test('a family and a helper sign up, match, connect, chat and share numbers', async ({
  api,
  openApp,
  t,
}) => {
  test.slow();
  const familyPhone = createPhoneNumber();
  const helperPhone = createPhoneNumber();
  const helperName = createUniqueName('Almaz');
  const [family, helper] = await Promise.all([
    signUpAndVerify({ api, openApp, t }, { role: 'family', phone: familyPhone }),
    signUpAndVerify({ api, openApp, t }, { role: 'helper', phone: helperPhone }),
  ]);
  const helperCard = getMatchCards(family.page).filter({ hasText: helperName });

  await test.step('both fill in their profiles', async () => {
    await fillHelperProfile(helper.page, t);
    await helper.page.getByLabel(t('profile.editor.name'), { exact: true }).fill(helperName);
    await chooseArea(helper.page, t, AREA_NAME);
    await pressButton(helper.page, t('profile.editor.finish'));
    await expect(helper.getText(t('matching.jobs.title'))).toBeVisible();

    await family.page.getByLabel(t('profile.editor.name'), { exact: true }).fill('Hanna Tesfaye');
    await chooseArea(family.page, t, AREA_NAME);
    await pressButton(family.page, t('profile.editor.finish'));
  });

  await test.step('the family posts and sees the helper ranked', async () => {
    await pressButton(family.page, t('posts.create'));
    await fillPost(family.page, t);
    await pressButton(family.page, t('posts.editor.submit'));
    await expect(helperCard).toContainText(/100%.*Hawassa/);
  });

  await test.step('they connect', async () => {
    await helperCard.click();
    await pressButton(family.page, t('connections.connect.label'));
    await helper.openList('incoming');
    await pressButton(helper.page, t('connections.request.accept'));
    await pressButton(family.page, t('connections.connect.openChat'));
  });

  await test.step('they chat', async () => {
    await family.sendMessage('Can we meet on Saturday?');
    await expect(helper.getText('Can we meet on Saturday?')).toBeVisible();
    await helper.sendMessage('እሺ፣ አመሰግናለሁ።');
    await expect(family.getText('እሺ፣ አመሰግናለሁ።')).toBeVisible();
  });

  await test.step('the numbers appear once both have shared', async () => {
    const familyNumber = helper.getText(formatPhoneNumber(familyPhone));
    const helperNumber = family.getText(formatPhoneNumber(helperPhone));
    await family.sharePhone();
    await expect(
      helper.getText(t('chat.phone.sharedByOther.title', { name: 'Hanna Tesfaye' })),
    ).toBeVisible();
    await expect(familyNumber).toBeHidden();
    await expect(helperNumber).toBeHidden();

    await helper.sharePhone();
    await expect(familyNumber).toBeVisible();
    await expect(helperNumber).toBeVisible();
  });
});
