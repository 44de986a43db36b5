/**
 * Returns the user text for `error`. The server's English `message` is used only for a `code`
 * that this version of the app has no translation of.
 */
export const getErrorMessage = (error, t) =>
  t(`errors.${error.code}`, { defaultValue: error.status ? error.message : t('errors.unknown') });

/** Shows each of `error.fields` beside its input, through react-hook-form's `setError`. */
export const setFieldErrors = (error, setError, t) => {
  Object.entries(error.fields ?? {}).forEach(([name, code], index) => {
    const message = t([`errors.${code}`, 'errors.invalid_input']);
    setError(name, { type: code, message }, { shouldFocus: index === 0 });
  });
};
