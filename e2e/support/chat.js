/** Creates a family with a post and a helper who is connected to it. */
export const createConnectedPair = async (api) => {
  const [family, helper] = await Promise.all([api.createFamily(), api.createHelper()]);
  const connection = await api.createActiveConnection(helper, family, await api.createPost(family));
  return { family, helper, connection };
};

/** Inserts `[sender, body, ageInMinutes]` entries as the first, already read messages of a chat. */
export const insertMessages = (runSql, connection, entries) =>
  runSql(
    `INSERT INTO messages
       (id, connection_id, sender_id, client_id, sequence_number, body, sent_at, read_at)
     SELECT gen_random_uuid(), $1, sender_id, gen_random_uuid(), sequence_number, body,
            now() - make_interval(mins => age), now()
     FROM unnest($2::uuid[], $3::text[], $4::int[])
       WITH ORDINALITY AS entries (sender_id, body, age, sequence_number)`,
    [
      connection.id,
      entries.map(([sender]) => sender.id),
      entries.map(([, body]) => body),
      entries.map(([, , ageInMinutes]) => ageInMinutes),
    ],
  );

/** Wraps `page` with the locators and actions of the Connections and Chat screens. */
export const createChatPage = (page, t) => {
  const getButton = (key, values) =>
    page.getByRole('button', { name: t(key, values), exact: true });
  // The stack keeps the screens below the current one in the document.
  const getText = (text) =>
    page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden=true] *)'));
  const composer = page.getByRole('textbox', { name: t('chat.composer.placeholder') });

  const openList = async (view) => {
    await page.getByRole('tab', { name: t('navigation.connections') }).click();
    await page.getByRole('tab', { name: t(`connections.views.${view}`) }).click();
  };

  return {
    page,
    composer,
    getButton,
    getText,
    openList,
    getStatusIcons: (status) =>
      page.getByRole('img', { name: t(`chat.status.${status}`), exact: true }),
    openChat: async (otherUser) => {
      await openList('active');
      await getText(otherUser.displayName).click();
    },
    openMenu: (otherUser) =>
      getButton('connections.menu.open', { name: otherUser.displayName }).click(),
    sendMessage: async (body) => {
      await composer.fill(body);
      await getButton('chat.composer.send').click();
    },
    sharePhone: async () => {
      await getButton('chat.phone.share').click();
      await getButton('chat.phone.confirm.submit').click();
    },
    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
};
