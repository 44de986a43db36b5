const ID_NUMBER_LENGTH = 12;
const ALIAS_NUMBER_LENGTH = 16;

/** Returns the digits of a Fayda ID number that was typed or pasted with spaces or dashes. */
export const normalizeIdNumber = (text) => text.replace(/\D/g, '');

export const isValidIdNumber = (text) => normalizeIdNumber(text).length === ID_NUMBER_LENGTH;

/** The front of the card shows a replaceable alias, which users mistake for the ID number. */
export const isAliasNumber = (text) => normalizeIdNumber(text).length === ALIAS_NUMBER_LENGTH;

// Extra digits are kept: the first 12 digits of the card's 16-digit number would look valid.
export const formatIdNumber = (text) => normalizeIdNumber(text).replace(/\d{4}(?=\d)/g, '$& ');
