import { expect } from '@playwright/test';

const SELFIE_TIMEOUT_MS = 45_000;
const BIRTH_YEAR = '1990';

/** Returns the actions of a user on the verification screens of `page`. */
export const createVerificationSteps = (page, t) => {
  /** `inspectScreen` is awaited once the button is visible, before it is pressed. */
  const pressButton = async (key, inspectScreen) => {
    const button = page.getByRole('button', { name: t(key), exact: true });
    await button.waitFor();
    await inspectScreen?.();
    await button.click();
  };

  const expectHeading = (key, options) =>
    expect(page.getByRole('heading', { name: t(key), exact: true })).toBeVisible(options);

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

  const takeSelfie = async (inspectScreen) => {
    await pressButton('verification.selfie.start', inspectScreen);
    await expectHeading('verification.selfie.preview.title', { timeout: SELFIE_TIMEOUT_MS });
  };

  /** Goes from step 1 to the summary. */
  const completeSteps = async (idNumber, inspectScreen) => {
    await fillIdentity(idNumber);
    await pressButton('common.continue', inspectScreen);
    await pressButton('verification.card.takePhoto', inspectScreen);
    await pressButton('verification.preview.accept', inspectScreen);
    await pressButton('verification.selfie.guide.action', inspectScreen);
    await takeSelfie(inspectScreen);
    await pressButton('verification.preview.accept', inspectScreen);
  };

  return {
    pressButton,
    expectHeading,
    giveConsent,
    selectDatePart,
    fillIdNumber,
    fillIdentity,
    takeSelfie,
    completeSteps,
  };
};
