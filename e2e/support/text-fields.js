import {
  openAreaSheet,
  openChat,
  openChatAction,
  openCode,
  openIdentityStep,
  openIdleAccount,
  openIssuerCode,
  openPostEditor,
  openProfileEditor,
  openSignIn,
} from './screens';

const PARAGRAPH = 'Selam. We live near the Bole Medhanealem church. Our children are 3 and 6.';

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
  const openAccount = (user) => fixtures.openAccount(user, { keyboard: true });
  const app = await openScreen({ ...fixtures, openAccount });
  const input = app.page.getByRole('textbox', { name: fixtures.t(labelKey) });
  await input.fill(text);
  await app.page.locator('.keyboard-picture').waitFor();
  return { app, input };
};
