const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,.\s]\d{3})+)$/;

// All four languages group digits as en-US does, and devices often lack om and ti locale data.
// One instance is shared, because Hermes builds a native formatter on each `toLocaleString` call.
const numberFormat = new Intl.NumberFormat('en-US');

export const formatNumber = (number) => numberFormat.format(number);

export const formatNumberRange = (min, max) =>
  min === max ? formatNumber(min) : `${formatNumber(min)}–${formatNumber(max)}`;

/** Parses digits with optional thousands separators; returns null for any other `text`. */
export const parseWholeNumber = (text) =>
  WHOLE_NUMBER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
