import { PHONES } from './phones';

const selectValues = (variableName, values) => {
  const selection = process.env[variableName]?.split(',') ?? values;
  if (!selection.every((value) => values.includes(value))) {
    throw new Error(`${variableName} (${selection}) must be a subset of ${values}`);
  }
  return selection;
};

export const LANGUAGES = selectValues('LANGUAGES', ['en', 'am', 'om', 'ti']);

export const COLOR_SCHEMES = selectValues('SCHEMES', ['light', 'dark']);

export const SELECTED_PHONES = selectValues('SIZES', Object.keys(PHONES)).map(
  (size) => PHONES[size],
);
