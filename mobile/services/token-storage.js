const TOKEN_KEY = 'token';
const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';

let secureStore;

export const configureTokenStorage = (platformSecureStore) => {
  secureStore = platformSecureStore;
};

// Android's keystore throws once its key is invalidated. A failed read signs the user out, and
// after a failed write the session lasts until the app closes; neither may prevent a sign-in.
const readItem = (key) => secureStore.getItem(key).catch(() => null);
const writeItem = (key, value) => secureStore.setItem(key, value).catch(() => null);
const deleteItem = (key) => secureStore.removeItem(key).catch(() => null);

export const readToken = () => readItem(TOKEN_KEY);

export const writeToken = (token) => writeItem(TOKEN_KEY, token);

export const deleteToken = () => deleteItem(TOKEN_KEY);

export const readUnrevokedTokens = async () =>
  JSON.parse(await readItem(UNREVOKED_TOKENS_KEY)) ?? [];

export const writeUnrevokedTokens = (tokens) =>
  writeItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
