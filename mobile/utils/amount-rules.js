import { formatNumber, parseWholeNumber } from './number';

const MAX_AMOUNT = 1_000_000;

const validateAmount = (text, t) => {
  if (!text.trim()) return t('profile.amount.required');
  const amount = parseWholeNumber(text);
  if (amount === null) return t('profile.amount.invalid');
  if (amount < 1 || amount > MAX_AMOUNT) {
    return t('profile.amount.outOfRange', { max: formatNumber(MAX_AMOUNT) });
  }
  return true;
};

/** Returns the react-hook-form rules of the two text fields of a range of monthly amounts. */
export const buildAmountRangeRules = (t, { minName, maxName }) => ({
  minRules: { deps: [maxName], validate: (text) => validateAmount(text, t) },
  maxRules: {
    validate: {
      amount: (text) => validateAmount(text, t),
      order: (text, values) =>
        parseWholeNumber(text) >= (parseWholeNumber(values[minName]) ?? 0) ||
        t('errors.min_exceeds_max'),
    },
  },
});
