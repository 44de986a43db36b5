import { containsPhoneNumber } from './phone-number';

/** Returns react-hook-form rules for text that other users see. `maxLength` is in code points. */
export const buildPublicTextRules = (t, { maxLength, requiredMessage }) => ({
  validate: (value) => {
    const text = value.trim();
    if (!text && requiredMessage) return requiredMessage;
    if ([...text].length > maxLength) return t('profile.form.textTooLong', { maxLength });
    if (containsPhoneNumber(text)) return t('errors.phone_number_in_text');
    return true;
  },
});
