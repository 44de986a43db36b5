// Each function takes the test's fixtures, creates the records that its screen needs, and opens it.
import { setActiveHours } from './account';
import { createIdNumber, createPhoneNumber } from './api';
import { createConnectedPair, insertMessages } from './chat';
import { enterCode, requestSignInCode } from './sign-in-steps';
import { createVerificationSteps } from './verification-steps';

export const openSignIn = ({ openAccount }) => openAccount(null);

export const openCode = async ({ openAccount, t }, phone = createPhoneNumber()) => {
  const app = await openSignIn({ openAccount });
  await requestSignInCode(app.page, t, phone);
  return app;
};

export const openIdleAccount = async ({ api, runSql, openAccount, t }) => {
  const { id, phone } = await api.createHelper();
  await runSql("UPDATE users SET last_active_at = now() - interval '200 days' WHERE id = $1", [id]);
  const app = await openCode({ openAccount, t }, phone);
  await enterCode(app.page, t, await api.getSignInCode(phone));
  await app.getMessage('auth.confirmAccount.title').waitFor();
  return app;
};

export const openIdentityStep = async ({ api, openAccount, t }) => {
  const helper = await api.createHelper({ isVerified: false, hasProfile: false });
  const app = await openAccount(helper);
  await createVerificationSteps(app.page, t).giveConsent();
  return app;
};

export const openIssuerCode = async ({ api, openAccount }) => {
  const helper = await api.createHelper({ isVerified: false });
  await api.submitVerification(helper, createIdNumber('0004'));
  const app = await openAccount(helper);
  await app.pressRow('verification.banner.issuerCode.title');
  return app;
};

export const openProfileEditor = async ({ api, openAccount }) =>
  openAccount(await api.createHelper({ hasProfile: false }));

export const openAreaSheet = async (fixtures) => {
  const app = await openProfileEditor(fixtures);
  await app.pressButton('profile.area.useLocation');
  await app.pressButton('profile.area.typeName');
  return app;
};

export const openPostEditor = async ({ api, openAccount }) => {
  const app = await openAccount(await api.createFamily());
  await app.pressButton('posts.create');
  return app;
};

export const openChatAction = async ({ api, runSql, openAccount }, action) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await setActiveHours(runSql, connection, 25);
  const app = await openAccount(family);
  await app.selectChatAction(helper, action);
  return app;
};

export const openChat = async ({ api, runSql, openAccount }, { isPhoneRevealed }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await insertMessages(runSql, connection, [
    [family, 'Can we meet on Saturday morning?', 31],
    [helper, 'እሺ፣ አመሰግናለሁ።', 20],
  ]);
  for (const user of isPhoneRevealed ? [family, helper] : []) {
    await api.sendJson(user, 'POST', `/connections/${connection.id}/share-phone`);
  }
  const app = await openAccount(helper);
  await app.openChat(family);
  return app;
};
