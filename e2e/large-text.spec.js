import { createConnectedPair } from './support/chat';
import { expect, test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-faults';
import { getMatchCards } from './support/post-steps';

// `npm run screenshots` applies the same check to every state.
const SCREENS = {
  jobs: ({ page }) => getMatchCards(page).first().waitFor(),
  post: async (app) => {
    await getMatchCards(app.page).first().click();
    await app.getMessage('profile.match.title').waitFor();
  },
  chat: async (app, family) => {
    await app.openChat(family);
    await app.getMessage('chat.empty.title').waitFor();
  },
  'help lines': async (app) => {
    await app.openTab('safety');
    await app.pressButton('safety.emergency.more');
    await app.getMessage('safety.helpLines.hint').waitFor();
  },
  settings: async (app) => {
    await app.openSettings();
    await app.getMessage('settings.sections.locale').waitFor();
  },
};

test.use({ language: 'om', fontScale: 1.5, phoneSize: '320x568' });

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`the ${name} screen fits large text on a small phone`, async ({ api, openAccount }) => {
    const { family, helper } = await createConnectedPair(api);
    const app = await openAccount(helper);

    await openScreen(app, family);

    expect(await findLayoutFaults(app.page)).toEqual([]);
  });
}
