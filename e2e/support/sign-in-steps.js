import { pressButton } from './profile-steps';
import { formatPhoneNumber } from '../../mobile/utils/phone-number';

export const requestSignInCode = async (page, t, phone) => {
  await page.getByLabel(t('auth.signIn.phoneLabel')).fill(formatPhoneNumber(phone));
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByRole('heading', { name: t('auth.code.title') }).waitFor();
};

export const enterCode = (page, t, code) => page.getByLabel(t('auth.code.label')).fill(code);
