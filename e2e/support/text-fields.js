import { setActiveHours } from './account';
import { createIdNumber, createPhoneNumber } from './api';
import { createConnectedPair, insertMessages } from './chat';
import { enterCode, requestSignInCode } from './sign-in-steps';
import { createVerificationSteps } from './verification-steps';

const QUERY = { keyboard: true };
const PARAGRAPH = 'Selam. We live near the Bole Medhanealem church. Our children are 3 and 6.';

const openSignIn = ({ openAccount }) => openAccount(null, QUERY);

const openCode = async ({ openAccount, t }, phone = createPhoneNumber()) => {
  const app = await openSignIn({ openAccount });
  await requestSignInCode(app.page, t, phone);
  return app;
};

const openIdleAccount = async ({ api, runSql, openAccount, t }) => {
  const { id, phone } = await api.createHelper();
  await runSql("UPDATE users SET last_active_at = now() - interval '200 days' WHERE id = $1", [id]);
  const app = await openCode({ openAccount, t }, phone);
  await enterCode(app.page, t, await api.getSignInCode(phone));
  return app;
};

const openIdentityStep = async ({ api, openAccount, t }) => {
  const helper = await api.createHelper({ isVerified: false, hasProfile: false });
  const app = await openAccount(helper, QUERY);
  await createVerificationSteps(app.page, t).giveConsent();
  return app;
};

const openIssuerCode = async ({ api, openAccount }) => {
  const helper = await api.createHelper({ isVerified: false });
  await api.submitVerification(helper, createIdNumber('0004'));
  const app = await openAccount(helper, QUERY);
  await app.pressRow('verification.banner.issuerCode.title');
  return app;
};

const openProfileEditor = async ({ api, openAccount }) =>
  openAccount(await api.createHelper({ hasProfile: false }), QUERY);

const openAreaSheet = async (fixtures) => {
  const app = await openProfileEditor(fixtures);
  await app.pressButton('profile.area.useLocation');
  await app.pressButton('profile.area.typeName');
  return app;
};

const openPostEditor = async ({ api, openAccount }) => {
  const app = await openAccount(await api.createFamily(), QUERY);
  await app.pressButton('posts.create');
  return app;
};

const openChatAction = async ({ api, runSql, openAccount }, action) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await setActiveHours(runSql, connection, 25);
  const app = await openAccount(family, QUERY);
  await app.selectChatAction(helper, action);
  return app;
};

const openChat = async ({ api, runSql, openAccount }, { isPhoneRevealed }) => {
  const { family, helper, connection } = await createConnectedPair(api);
  await insertMessages(runSql, connection, [
    [family, 'Can we meet on Saturday morning?', 31],
    [helper, 'እሺ፣ አመሰግናለሁ።', 20],
  ]);
  for (const user of isPhoneRevealed ? [family, helper] : []) {
    await api.sendJson(user, 'POST', `/connections/${connection.id}/share-phone`);
  }
  const app = await openAccount(helper, QUERY);
  await app.openChat(family);
  return app;
};

const MESSAGE_FIELD = {
  labelKey: 'chat.composer.placeholder',
  text: 'See you then.',
  actionKey: 'chat.composer.send',
};

/** The text fields of every screen. `actionKey` names the button that submits the field. */
export const TEXT_FIELDS = {
  'sign-in-phone': {
    openScreen: openSignIn,
    labelKey: 'auth.signIn.phoneLabel',
    text: '091100',
    actionKey: 'auth.signIn.submit',
  },
  'sign-in-code': {
    openScreen: openCode,
    labelKey: 'auth.code.label',
    text: '481',
    actionKey: 'common.continue',
  },
  'sign-in-id-number': {
    openScreen: openIdleAccount,
    labelKey: 'verification.idNumber.label',
    text: '48217305',
    actionKey: 'common.continue',
  },
  'verification-id-number': {
    openScreen: openIdentityStep,
    labelKey: 'verification.idNumber.label',
    text: '482173051946',
    actionKey: 'common.continue',
  },
  'verification-code': {
    openScreen: openIssuerCode,
    labelKey: 'auth.code.label',
    text: '123',
    actionKey: 'common.continue',
  },
  'profile-name': {
    openScreen: openProfileEditor,
    labelKey: 'profile.editor.name',
    text: 'Almaz Kebede',
    actionKey: 'profile.editor.finish',
  },
  'profile-area-name': {
    openScreen: openAreaSheet,
    labelKey: 'profile.area.name',
    text: 'Gerji',
    actionKey: 'profile.area.confirm',
  },
  'profile-wage': {
    openScreen: openProfileEditor,
    labelKey: 'profile.amount.min',
    text: '4500',
    actionKey: 'profile.editor.finish',
  },
  'profile-bio': {
    openScreen: openProfileEditor,
    labelKey: 'profile.editor.bio',
    text: PARAGRAPH,
    actionKey: 'profile.editor.finish',
  },
  'post-budget': {
    openScreen: openPostEditor,
    labelKey: 'profile.amount.max',
    text: '6000',
    actionKey: 'posts.editor.submit',
  },
  'post-notes': {
    openScreen: openPostEditor,
    labelKey: 'posts.editor.notes',
    text: PARAGRAPH,
    actionKey: 'posts.editor.submit',
  },
  'review-comment': {
    openScreen: (fixtures) => openChatAction(fixtures, 'review'),
    labelKey: 'reviews.form.comment',
    text: PARAGRAPH,
    actionKey: 'reviews.form.submit',
  },
  'report-details': {
    openScreen: (fixtures) => openChatAction(fixtures, 'report'),
    labelKey: 'safety.report.details',
    text: PARAGRAPH,
    actionKey: 'safety.report.submit',
  },
  'chat-phone-hidden': {
    openScreen: (fixtures) => openChat(fixtures, { isPhoneRevealed: false }),
    ...MESSAGE_FIELD,
  },
  'chat-phone-revealed': {
    openScreen: (fixtures) => openChat(fixtures, { isPhoneRevealed: true }),
    ...MESSAGE_FIELD,
  },
};

/** Opens the screen of an entry of TEXT_FIELDS and types into it, which opens the keyboard. */
export const fillTextField = async (fixtures, { openScreen, labelKey, text }) => {
  const app = await openScreen(fixtures);
  const input = app.page.getByRole('textbox', { name: fixtures.t(labelKey) });
  await input.fill(text);
  await app.page.locator('.keyboard-picture').waitFor();
  return { app, input };
};
