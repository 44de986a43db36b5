import { expect } from '@playwright/test';

import { createChatPage } from './chat';

export const setActiveHours = (runSql, connection, hours) =>
  runSql('UPDATE connections SET responded_at = now() - make_interval(hours => $2) WHERE id = $1', [
    connection.id,
    hours,
  ]);

/** Sends a report about `subject` from each of `reporterCount` new verified families. */
export const createReports = (api, subject, reporterCount) =>
  Promise.all(
    Array.from({ length: reporterCount }, async () =>
      api.sendJson(await api.createFamily(), 'POST', '/reports', {
        subjectId: subject.id,
        reason: 'fraud',
      }),
    ),
  );

const isRankingResponse = (response) =>
  ['/matches', '/posts'].includes(new URL(response.url()).pathname);

/** Extends the chat page with the actions of the other tabs and of the review form. */
export const createAccountPage = (page, t) => {
  const chatPage = createChatPage(page, t);
  const pressButton = (key, values) => chatPage.getButton(key, values).last().click();
  const pressRow = (key) => chatPage.getText(t(key)).last().click();
  const openTab = (tab) =>
    page.getByRole('tab', { name: t(`navigation.${tab}`), exact: true }).click();

  return {
    ...chatPage,
    pressButton,
    pressRow,
    openTab,
    getMessage: (key, values) => chatPage.getText(t(key, values)).last(),
    getCard: (user) => page.getByRole('button', { name: user.displayName }),
    getSwitch: (key) => page.getByRole('switch', { name: t(key) }),
    selectOption: (name) => page.getByRole('radio', { name }).click(),
    /** Restarts the app, and waits until it has fetched and rendered its ranking. */
    reloadRanking: async () => {
      await Promise.all([page.waitForResponse(isRankingResponse), page.reload()]);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    },
    pullToRefresh: async () => {
      await page.mouse.move(100, 300);
      await page.mouse.down();
      await page.mouse.move(100, 420);
      await page.mouse.up();
    },
    openSettings: async () => {
      await openTab('me');
      await pressRow('settings.title');
    },
    selectChatAction: async (otherUser, action) => {
      await chatPage.openChat(otherUser);
      await chatPage.openMenu(otherUser);
      await pressButton(`connections.menu.${action}`);
    },
  };
};
