import { REJECTIONS } from '../../mobile/constants/verification';
import { createIdNumber, createPhoneNumber } from '../support/api';
import { getMatchCards } from '../support/post-steps';
import { expect, test } from '../support/screenshot-fixtures';
import { createVerificationSteps } from '../support/verification-steps';

const HOUR_MS = 3_600_000;
const STATUS_URL = '**/verification/status';
const SLOW_NETWORK = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 8000 };

const getTimestampAfter = (delayMs) => new Date(Date.now() + delayMs).toISOString();

/** Opens the app at the verification step of onboarding. */
const openVerification = async ({ api, openApp, t }, query) => {
  const helper = await api.createHelper({ isVerified: false, hasProfile: false });
  const page = await openApp(helper, query);
  const steps = createVerificationSteps(page, t);
  await steps.expectHeading('verification.introduction.title');
  return { page, steps };
};

/** Makes the app refetch the status. */
const reconnectPage = async (page) => {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
};

/** The fake checker reaches only some states, so `fields` overrides the status that it serves. */
const overrideStatus = async (page, fields) => {
  await page.route(STATUS_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await reconnectPage(page);
};

test('without a status', async ({ openApp, capture, t }) => {
  const page = await openApp({ phone: createPhoneNumber() });
  const steps = createVerificationSteps(page, t);
  const heldRoutes = [];
  await page.route(STATUS_URL, (route) => heldRoutes.push(route));
  await page.getByRole('radio', { name: t('auth.role.helper.title') }).click();
  await steps.pressButton('auth.role.helper.submit');
  await steps.expectHeading('verification.title');
  await capture(page, '9-status-loading');

  await page.route(STATUS_URL, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await steps.expectHeading('ui.error.title');
  await capture(page, '9-status-error');
});

test('introduction', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t });
  await capture(page, '1-introduction');

  await steps.pressButton('verification.introduction.start');
  await capture(page, '1-introduction-consent');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('ui.close') })
    .click();

  await overrideStatus(page, { isIssuerAvailable: false });
  await expect(page.getByText(t('verification.outage.issuer'))).toBeVisible();
  await capture(page, '1-introduction-issuer-unavailable');
});

test('banner', async ({ api, openApp, capture, t }) => {
  const helper = await api.createHelper({ isVerified: false });
  const page = await openApp(helper);
  await expect(getMatchCards(page).first()).toBeVisible();
  const suffixesByState = { none: null, rejected: '0001', issuerCode: '0004', pending: '0003' };

  for (const [state, suffix] of Object.entries(suffixesByState)) {
    if (suffix) await api.submitVerification(helper, createIdNumber(suffix));
    await reconnectPage(page);
    await expect(page.getByText(t(`verification.banner.${state}.title`))).toBeVisible();
    await capture(page, `9-status-banner-${state}`);
  }
});

test('identity', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t }, { denied: 'camera' });
  await steps.giveConsent();
  await capture(page, '2-identity');

  await steps.pressButton('verification.idNumber.help.title');
  await capture(page, '2-identity-help');
  await steps.pressButton('verification.idNumber.help.close');

  await page.getByRole('button', { name: t('format.dateField.parts.month') }).click();
  await capture(page, '2-identity-month');
  await page.getByRole('radio').first().click();

  await steps.fillIdentity('4821730519460382');
  await steps.selectDatePart('year');
  await capture(page, '2-identity-invalid');

  await steps.fillIdentity(createIdNumber());
  await capture(page, '2-identity-filled');

  await steps.pressButton('ui.back');
  await capture(page, '2-identity-leaving');
  await steps.pressButton('verification.cancel.resume');

  await steps.pressButton('common.continue');
  await steps.expectHeading('verification.camera.blocked.title');
  await capture(page, '3-camera-denied');
});

test('camera refused once', async ({ api, openApp, capture, t }) => {
  const query = { denied: 'camera', canAskAgain: true };
  const { page, steps } = await openVerification({ api, openApp, t }, query);
  await steps.giveConsent();
  await steps.fillIdentity(createIdNumber());
  await steps.pressButton('common.continue');
  await steps.expectHeading('verification.camera.denied.title');
  await capture(page, '3-camera-denied-once');
});

test('camera failure', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t }, { unavailable: 'camera' });
  await steps.giveConsent();
  await steps.fillIdentity(createIdNumber());
  await steps.pressButton('common.continue');
  await steps.expectHeading('verification.camera.failed.title');
  await capture(page, '3-camera-failed');
});

test('photos', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t });
  await steps.giveConsent();
  await steps.fillIdentity(createIdNumber());
  await steps.pressButton('common.continue');
  await steps.expectHeading('verification.card.prompts.ready.title');
  await capture(page, '3-card');

  await steps.pressButton('verification.card.takePhoto');
  await steps.expectHeading('verification.card.preview.title');
  await capture(page, '3-card-preview');

  await steps.pressButton('verification.preview.accept');
  await capture(page, '4-selfie-1-guide');

  await steps.pressButton('verification.selfie.guide.action');
  await capture(page, '4-selfie-2-ready');

  await steps.pressButton('verification.selfie.start');
  await steps.expectHeading('verification.selfie.prompts.closeEyes.title');
  await capture(page, '4-selfie-3-blink');

  await steps.pressButton('verification.selfie.stop');
  await steps.expectHeading('verification.selfie.prompts.interrupted.title');
  await capture(page, '4-selfie-4-interrupted');

  await steps.takeSelfie();
  await capture(page, '4-selfie-5-preview');
});

test('submission', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t });
  const idNumber = createIdNumber('0004');
  await steps.giveConsent();
  await steps.completeSteps(idNumber);
  await capture(page, '5-submit');

  await page.context().setOffline(true);
  await capture(page, '5-submit-offline');
  await page.context().setOffline(false);

  await page.route('**/verification', (route) => route.abort(), { times: 1 });
  await steps.pressButton('verification.submit.send');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, '5-submit-dropped');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', SLOW_NETWORK);
  await steps.pressButton('verification.submit.resend');
  await expect(page.getByText(/^[2-9]\d%$/)).toBeVisible();
  await capture(page, '5-submit-uploading');
  await devTools.detach();

  await steps.expectHeading('verification.issuerCode.title');
  await capture(page, '6-issuer-code');

  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, '6-issuer-code-wrong');

  await page.reload();
  await steps.fillIdNumber(idNumber);
  await capture(page, '6-issuer-code-after-restart');

  await page.getByLabel(t('auth.code.label')).fill('123456');
  await steps.expectHeading('verification.verified.title');
  await capture(page, '8-verified');
});

test('pending', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t });
  const fieldsByPhase = {
    checking: { submittedAt: getTimestampAfter(0) },
    slow: { submittedAt: getTimestampAfter(-HOUR_MS) },
    moderator: { submittedAt: getTimestampAfter(-HOUR_MS), isAwaitingModerator: true },
  };

  for (const [phase, fields] of Object.entries(fieldsByPhase)) {
    await overrideStatus(page, { result: 'pending', ...fields });
    await steps.expectHeading(`verification.pending.phases.${phase}.title`);
    await capture(page, `7-pending-${phase}`);
  }
});

test('rejections', async ({ api, openApp, capture, t }) => {
  const { page, steps } = await openVerification({ api, openApp, t });

  for (const reason of Object.keys(REJECTIONS)) {
    await overrideStatus(page, { result: 'fail', reason, remainingAttempts: 2 });
    await steps.expectHeading(`verification.reasons.${reason}.title`);
    await capture(page, `9-rejected-${reason}`);
  }

  const retryAt = getTimestampAfter(20 * HOUR_MS);
  await overrideStatus(page, { result: 'fail', reason: 'selfie_too_dark', retryAt });
  await steps.expectHeading('verification.attemptLimit.title');
  await capture(page, '9-attempt-limit');
});
