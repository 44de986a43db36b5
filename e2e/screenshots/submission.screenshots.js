import { createIdNumber, createPhoneNumber } from '../support/api';
import { openCode, openIdleAccount, openIssuerCode, openSignIn } from '../support/screens';
import { test } from '../support/screenshot-fixtures';
import { enterCode } from '../support/sign-in-steps';
import { createVerificationSteps } from '../support/verification-steps';

const fillIdNumber = ({ page }, t) =>
  createVerificationSteps(page, t).fillIdNumber(createIdNumber());

/** The forms that do not use FormScreen. `submitForm` causes a request that matches `url`. */
const FORMS = {
  'sign-in': {
    url: '**/auth/request-code',
    openScreen: openSignIn,
    submitForm: async (app, t) => {
      await app.page.getByLabel(t('auth.signIn.phoneLabel')).fill(createPhoneNumber());
      await app.pressButton('auth.signIn.submit');
    },
  },
  code: {
    url: '**/auth/verify',
    openScreen: openCode,
    submitForm: ({ page }, t) => enterCode(page, t, '481902'),
  },
  'idle-account': {
    url: '**/auth/verify',
    openScreen: openIdleAccount,
    submitForm: async (app, t) => {
      await fillIdNumber(app, t);
      await app.pressButton('common.continue');
    },
  },
  role: {
    url: '**/users',
    openScreen: ({ openAccount }) => openAccount({ phone: createPhoneNumber() }),
    submitForm: async (app, t) => {
      await app.selectOption(t('auth.role.family.title'));
      await app.pressButton('auth.role.family.submit');
    },
  },
  'issuer-code': {
    url: '**/verification/confirm-issuer-code',
    openScreen: openIssuerCode,
    submitForm: async (app, t) => {
      await fillIdNumber(app, t);
      await enterCode(app.page, t, '123456');
    },
  },
  'delete-account': {
    url: '**/me',
    openScreen: async ({ api, openAccount }) => {
      const app = await openAccount(await api.createHelper());
      await app.openSettings();
      await app.pressRow('settings.deletion.title');
      return app;
    },
    submitForm: async (app) => {
      await app.pressButton('settings.deletion.submit');
      await app.pressButton('settings.deletion.confirm');
    },
  },
};

for (const [name, { url, openScreen, submitForm }] of Object.entries(FORMS)) {
  test(name, async ({ api, runSql, openAccount, capture, captureState, t }) => {
    const app = await openScreen({ api, runSql, openAccount, t });
    const pendingRoutes = [];
    await app.page.route(url, (route) => pendingRoutes.push(route));
    await submitForm(app, t);
    await capture(app.page, `${name}-1-submitting`);

    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await captureState(app, 'errors.network_error', `${name}-2-failed`);

    await app.setOffline(true);
    await captureState(app, 'ui.offlineBar', `${name}-3-offline`);
  });
}
