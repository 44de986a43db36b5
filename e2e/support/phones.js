/** `insets` are the heights of the status bar and of the gesture bar. */
export const PHONES = {
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 24, bottom: 24 } },
};

export const emulatePhone = async (page, { viewport, insets }) => {
  await page.setViewportSize(viewport);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
};
