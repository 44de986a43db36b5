import { expect } from '@playwright/test';

const SELFIE_TIMEOUT_MS = 45_000;
const BIRTH_YEAR = '1990';

/** Returns the actions of a user on the verification screens of `page`. */
export const createVerificationSteps = (page, t) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();

  const expectHeading = (key, options) =>
    expect(page.getByRole('heading', { name: t(key), exact: true })).toBeVisible(options);

  const openFromBanner = (state) =>
    page.getByRole('button', { name: t(`verification.banner.${state}.title`) }).click();

  const giveConsent = async () => {
    await pressButton('verification.introduction.start');
    await pressButton('verification.consent.agree');
  };

  const selectDatePart = async (partName, optionName) => {
    await page.getByRole('button', { name: t(`format.dateField.parts.${partName}`) }).click();
    await page.getByRole('radio', { name: optionName, exact: true }).first().click();
    await expect(page.getByRole('radio')).toHaveCount(0);
  };

  const fillIdNumber = (idNumber) =>
    page.getByRole('textbox', { name: t('verification.idNumber.label') }).fill(idNumber);

  const fillIdentity = async (idNumber) => {
    await fillIdNumber(idNumber);
    await selectDatePart('day', '8');
    await selectDatePart('month');
    await selectDatePart('year', BIRTH_YEAR);
  };

  const takeSelfie = async () => {
    await pressButton('verification.selfie.start');
    await expectHeading('verification.selfie.preview.title', { timeout: SELFIE_TIMEOUT_MS });
  };

  /** Goes from step 1 to the summary, and awaits `onScreen` on each screen of the way. */
  const completeSteps = async (idNumber, onScreen = () => {}) => {
    const leaveScreenBy = async (key) => {
      await expect(page.getByRole('button', { name: t(key), exact: true })).toBeVisible();
      await onScreen();
      await pressButton(key);
    };
    await fillIdentity(idNumber);
    await leaveScreenBy('common.continue');
    await leaveScreenBy('verification.card.takePhoto');
    await leaveScreenBy('verification.preview.accept');
    await leaveScreenBy('verification.selfie.guide.action');
    await leaveScreenBy('verification.selfie.start');
    await expectHeading('verification.selfie.preview.title', { timeout: SELFIE_TIMEOUT_MS });
    await leaveScreenBy('verification.preview.accept');
  };

  return {
    pressButton,
    expectHeading,
    openFromBanner,
    giveConsent,
    selectDatePart,
    fillIdNumber,
    fillIdentity,
    takeSelfie,
    completeSteps,
  };
};
