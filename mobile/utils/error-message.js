/**
 * Returns the user text for an ApiError, or for a `{code, message}` from the chat socket. The
 * server's English `message` is used only for a `code` that this version of the app does not know.
 */
export const getErrorMessage = (error, t) =>
  t(`errors.${error.code}`, {
    defaultValue: error.status ? error.message : t('errors.unknown'),
  });
