import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

const COUNTRY = 'ET';
// The nine digits of a range such as 9000-10000 are also a valid mobile number.
const WAGE_RANGE_PATTERN = /\b[1-9]\d?[ .,]?\d\d0 ?[-–—~/]+ ?[1-9]\d?[ .,]?\d\d0(?!\d)/g;
// libphonenumber misses Ge'ez word separators, and a spaced number next to other digits.
const SPACED_NUMBER_PATTERN = /\b(0|251)[\s፡]?[79]([\s፡]?\d){8}(?!\d)/;

/** Returns the E.164 form of `text`, or null when it is not an Ethiopian mobile number. */
export const normalizePhoneNumber = (text) => {
  const phoneNumber = parsePhoneNumberFromString(text, COUNTRY);
  return phoneNumber?.country === COUNTRY && phoneNumber.isValid() ? phoneNumber.number : null;
};

export const formatPhoneNumber = (phone) => parsePhoneNumberFromString(phone).formatNational();

export const containsPhoneNumber = (text) =>
  SPACED_NUMBER_PATTERN.test(text) ||
  findPhoneNumbersInText(text.replace(WAGE_RANGE_PATTERN, '\n'), COUNTRY).length > 0;
