import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

const COUNTRY = 'ET';

/** Returns the E.164 form of `text`, or null when it is not an Ethiopian mobile number. */
export const normalizePhoneNumber = (text) => {
  const phoneNumber = parsePhoneNumberFromString(text, COUNTRY);
  return phoneNumber?.country === COUNTRY && phoneNumber.isValid() ? phoneNumber.number : null;
};

export const formatPhoneNumber = (phone) => parsePhoneNumberFromString(phone).formatNational();

export const containsPhoneNumber = (text) => findPhoneNumbersInText(text, COUNTRY).length > 0;
