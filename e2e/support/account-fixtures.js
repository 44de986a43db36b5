import { createAccountPage } from './account';

/** For `test.extend`: `openAccount` is `openApp` with the page wrapped by createAccountPage. */
export const accountFixtures = {
  openAccount: ({ openApp, t }, provide) =>
    provide(async (user, query) => createAccountPage(await openApp(user, query), t)),
};

export const accountScreenshotFixtures = {
  ...accountFixtures,

  /** `captureState(app, key, name)` captures the page once the text of `key` is in view. */
  captureState: ({ capture }, provide) =>
    provide(async (app, key, name) => {
      await app.getMessage(key).waitFor();
      await capture(app.page, name, app.getMessage(key));
    }),
};
