const selectValues = (variableName, values) => {
  const selection = process.env[variableName]?.split(',') ?? values;
  if (!selection.every((value) => values.includes(value))) {
    throw new Error(`${variableName} (${selection}) must be a subset of ${values}`);
  }
  return selection;
};

export const LANGUAGES = selectValues('LANGUAGES', ['en', 'am', 'om', 'ti']);

export const COLOR_SCHEMES = selectValues('SCHEMES', ['light', 'dark']);

export const VIEWPORTS = selectValues('SIZES', ['390x844', '320x568']).map((size) => {
  const [width, height] = size.split('x').map(Number);
  return { width, height };
});
