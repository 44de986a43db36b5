import { createReadStream } from 'node:fs';

import { createIdNumber, createPhoneNumber, createUniqueName } from './support/api';
import { findEnglishWords } from './support/english-text';
import { expect, test } from './support/fixtures';
import { getMatchCards } from './support/post-steps';
import { chooseArea, createMatchingPair, fillHelperProfile } from './support/profile-steps';
import { enterCode, requestSignInCode } from './support/sign-in-steps';
import { createVerificationSteps } from './support/verification-steps';
import { LANGUAGES } from '../mobile/constants/languages';
import { roundUpToMinute, splitTimestamp } from '../mobile/utils/calendar';

const AREA = { areaName: 'Gondar', lat: 12.6, lng: 37.465 };
const PASS_STATEMENT = "UPDATE verifications SET result = 'pass' WHERE user_id = $1";
const DISPLAY_NAMES_QUERY =
  'SELECT display_name FROM family_profiles UNION SELECT display_name FROM helper_profiles';

const getConnectButton = (page, t) =>
  page.getByRole('button', { name: t('connections.connect.label'), exact: true });

const fetchStatus = (api, user) => api.sendJson(user, 'GET', '/verification/status');

const failAttempt = async (api, user) => {
  await api.submitVerification(user, createIdNumber('0001'));
  await expect.poll(() => fetchStatus(api, user)).toMatchObject({ result: 'fail' });
};

const createPairWithPendingHelper = async (api) => {
  const { family, helper } = await createMatchingPair(api, { isVerified: false });
  await api.submitVerification(helper, createIdNumber('0003'));
  await expect.poll(() => fetchStatus(api, helper)).toMatchObject({ isAwaitingModerator: true });
  return { family, helper };
};

/** Takes a new helper from the introduction to the summary of a submission with `idNumber`. */
const prepareSubmission = async ({ api, openApp, t }, idNumber) => {
  const helper = await api.createHelper({ isVerified: false, hasProfile: false });
  const page = await openApp(helper);
  const steps = createVerificationSteps(page, t);
  await steps.giveConsent();
  await steps.completeSteps(idNumber);
  return { helper, page, steps };
};

for (const { code: language, name } of LANGUAGES.filter(({ code }) => code !== 'en')) {
  test.describe(() => {
    test.use({ language });

    test(`acceptance check 1: a helper signs up in ${language} without English, and cannot connect until verified`, async ({
      api,
      runSql,
      openApp,
      t,
    }) => {
      test.slow();
      const family = await api.createFamily({ displayName: createUniqueName('Hanna') });
      await api.createPost(family, { ...AREA, notes: '' });
      const phone = createPhoneNumber();
      const page = await openApp(null, { language: null });
      const steps = createVerificationSteps(page, t);

      const jobCard = getMatchCards(page).filter({ hasText: family.displayName });
      const expectNoEnglish = async () => {
        const displayNames = (await runSql(DISPLAY_NAMES_QUERY)).map((row) => row.display_name);
        const userText = [name, ...displayNames].join(' ');
        expect(await findEnglishWords(page, { language, userText })).toEqual([]);
      };
      const leaveScreenBy = (key) => steps.pressButton(key, expectNoEnglish);

      await page.getByRole('button', { name }).click();
      await steps.expectHeading('auth.signIn.title');
      await expectNoEnglish();
      await requestSignInCode(page, t, phone);
      await expectNoEnglish();
      await enterCode(page, t, await api.getSignInCode(phone));
      await page.getByRole('radio', { name: t('auth.role.helper.title') }).click();
      await leaveScreenBy('auth.role.helper.submit');
      await steps.expectHeading('verification.introduction.title');
      await leaveScreenBy('verification.lookAround');
      await fillHelperProfile(page, t);
      await chooseArea(page, t, AREA.areaName);
      await leaveScreenBy('profile.editor.finish');
      await expect(jobCard).toBeVisible();
      await expectNoEnglish();
      await jobCard.click();
      await expect(getConnectButton(page, t)).toBeDisabled();

      await leaveScreenBy('connections.connect.unverified');
      await leaveScreenBy('verification.introduction.start');
      await leaveScreenBy('verification.consent.agree');
      await steps.completeSteps(createIdNumber(), expectNoEnglish);
      await leaveScreenBy('verification.submit.send');
      await steps.expectHeading('verification.verified.title');
      await leaveScreenBy('common.continue');
      await expect(getConnectButton(page, t)).toBeEnabled();
    });
  });
}

test('acceptance check 2: a pass shows the badge and enables Connect without a restart', async ({
  api,
  runSql,
  openApp,
  t,
}) => {
  const { helper } = await createPairWithPendingHelper(api);
  const page = await openApp(helper);
  const steps = createVerificationSteps(page, t);
  await expect(page.getByText(t('verification.banner.pending.title'))).toBeVisible();
  await getMatchCards(page).first().click();
  await expect(getConnectButton(page, t)).toBeDisabled();

  await runSql(PASS_STATEMENT, [helper.id]);

  await expect(getConnectButton(page, t)).toBeEnabled();
  await steps.pressButton('ui.back');
  await expect(getConnectButton(page, t)).toBeHidden();
  await page.getByRole('tab', { name: t('navigation.me'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('ui.idVerified'), exact: true })).toBeVisible();
});

test('acceptance check 3: a fourth attempt is blocked, with the next allowed time', async ({
  api,
  openApp,
  t,
}) => {
  const helper = await api.createHelper({ isVerified: false });
  await failAttempt(api, helper);
  await failAttempt(api, helper);
  const page = await openApp(helper);
  const steps = createVerificationSteps(page, t);
  await page.getByRole('button', { name: t('verification.banner.rejected.title') }).click();
  await steps.pressButton('common.tryAgain');
  await steps.completeSteps(createIdNumber('0002'));

  await steps.pressButton('verification.submit.send');

  await steps.expectHeading('verification.attemptLimit.title');
  const { retryAt } = await fetchStatus(api, helper);
  await expect(page.getByText(`, ${splitTimestamp(roundUpToMinute(retryAt)).time}`)).toBeVisible();
  await expect(page.getByRole('button', { name: t('common.tryAgain') })).toBeHidden();
  await expect(api.submitVerification(helper, createIdNumber())).rejects.toThrow(
    /429.*verification_attempt_limit/,
  );
});

test("a pass loads other people's photos on the open screen", async ({
  api,
  request,
  runSql,
  openApp,
  t,
}) => {
  const { family, helper } = await createPairWithPendingHelper(api);
  await request.put(`${process.env.E2E_API_URL}/me/photo`, {
    headers: { Authorization: `Bearer ${family.token}` },
    multipart: { photo: createReadStream(require.resolve('../mobile/assets/icon.png')) },
    failOnStatusCode: true,
  });
  const page = await openApp(helper);
  await getMatchCards(page).first().click();
  await expect(getConnectButton(page, t)).toBeDisabled();
  const photoResponse = page.waitForResponse(new RegExp(`/users/${family.id}/photo`));

  await runSql(PASS_STATEMENT, [helper.id]);

  expect((await photoResponse).status()).toBe(200);
});

test("the issuer's code is accepted after a restart", async ({ api, openApp, t }) => {
  const idNumber = createIdNumber('0004');
  const { page, steps } = await prepareSubmission({ api, openApp, t }, idNumber);
  await steps.pressButton('verification.submit.send');
  await steps.expectHeading('verification.issuerCode.title');

  await page.reload();
  await steps.fillIdNumber(idNumber);
  await enterCode(page, t, '123456');

  await steps.expectHeading('verification.verified.title');
});

test('a pending check survives a restart', async ({ api, openApp, t }) => {
  const { page, steps } = await prepareSubmission({ api, openApp, t }, createIdNumber('0003'));
  await steps.pressButton('verification.submit.send');
  await steps.expectHeading('verification.pending.phases.moderator.title');

  await page.reload();

  await steps.expectHeading('verification.pending.phases.moderator.title');
});

test('a dropped upload costs no attempt', async ({ api, openApp, t }) => {
  const { helper, page, steps } = await prepareSubmission({ api, openApp, t }, createIdNumber());
  await page.route('**/verification', (route) => route.abort(), { times: 1 });
  await steps.pressButton('verification.submit.send');

  await steps.pressButton('verification.submit.resend');

  await steps.expectHeading('verification.verified.title');
  expect(await fetchStatus(api, helper)).toMatchObject({ remainingAttempts: 2 });
});
