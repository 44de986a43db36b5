import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createConnection, createMessage, MY_USER_ID } from '../../support/chat-factories';
import { getSendFrames, getSentBodies } from '../../support/fake-web-socket';
import { getButton } from '../../support/interactions';
import { emitFrame, getComposer, renderChat } from '../../support/render-chat';

const sendText = async (user, text) => {
  await user.paste(getComposer(), text);
  await user.press(getButton('Send'));
};

describe('the composer', () => {
  it('sends the trimmed text', async () => {
    const { user } = await renderChat();

    await sendText(user, '  ሰላም\n');

    expect(getSentBodies()).toEqual(['ሰላም']);
  });

  it('is empty after sending', async () => {
    const { user } = await renderChat();

    await sendText(user, '  ሰላም\n');

    expect(getComposer()).toHaveDisplayValue('');
  });

  it('disables Send for white space', async () => {
    const { user } = await renderChat();

    await user.paste(getComposer(), ' \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  it('accepts 2000 code points that take 4000 UTF-16 units', async () => {
    const { user } = await renderChat();

    await sendText(user, '👍'.repeat(2000));

    expect(getSentBodies()).toEqual(['👍'.repeat(2000)]);
  });

  it('refuses 2001 code points and shows the count', async () => {
    const { user } = await renderChat();

    await user.paste(getComposer(), 'ሰ'.repeat(2001));

    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText('2001/2000')).toBeOnTheScreen();
  });

  it('adds a suggested message to the typed text', async () => {
    const { user } = await renderChat();
    await user.paste(getComposer(), 'Selam.');

    await user.press(getButton('Can we meet in a public place?'));

    expect(getComposer()).toHaveDisplayValue('Selam. Can we meet in a public place?');
  });

  it('keeps the draft after the user leaves the chat', async () => {
    const { user } = await renderChat();
    await user.paste(getComposer(), 'Selam');

    await screen.unmountAsync();
    await renderChat();

    expect(getComposer()).toHaveDisplayValue('Selam');
  });

  it('keeps the text when the storage is full', async () => {
    const { user } = await renderChat();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await sendText(user, 'Selam');

    expect(screen.getByText(/could not save the message/)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('Selam');
  });
});

describe('a phone number in a message', () => {
  const TEXT = 'Call me on 0911 23 45 67';

  it('is sent as typed after a confirmation', async () => {
    const { user } = await renderChat();
    await sendText(user, TEXT);

    await user.press(getButton('Send anyway'));

    expect(getSentBodies()).toEqual([TEXT]);
  });

  it('stays in the input when the user declines', async () => {
    const { user } = await renderChat();
    await sendText(user, TEXT);

    await user.press(getButton('Change the message'));

    expect(getSentBodies()).toEqual([]);
    expect(getComposer()).toHaveDisplayValue(TEXT);
  });

  it('is not assumed for a wage range', async () => {
    const { user } = await renderChat();

    await sendText(user, '9000-10000 birr');

    expect(getSentBodies()).toEqual(['9000-10000 birr']);
  });
});

describe('the status of a message', () => {
  const renderRefusedMessage = async () => {
    const { user } = await renderChat();
    await sendText(user, 'Selam');
    const [{ clientId }] = getSendFrames();
    await emitFrame({ type: 'error', error: 'connection_not_active', clientId });
    return { user };
  };

  it('is queued until the server answers', async () => {
    const { user } = await renderChat();

    await sendText(user, 'Selam');

    expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
  });

  it('changes to sent on the acknowledgement, in a single bubble', async () => {
    const { user } = await renderChat();
    await sendText(user, 'Selam');
    const [{ clientId, body }] = getSendFrames();

    await emitFrame({
      type: 'message.new',
      message: createMessage(1, { senderId: MY_USER_ID, clientId, body, readAt: null }),
    });

    expect(screen.getAllByText('Selam')).toHaveLength(1);
    expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  });

  it('is "Not sent", without a retry, in a connection that has ended', async () => {
    const { user } = await renderRefusedMessage();
    await emitFrame({
      type: 'connection.updated',
      connection: createConnection({ state: 'ended' }),
    });

    await user.press(getButton(/Not sent/));

    expect(screen.getByText('This chat is not open.')).toBeOnTheScreen();
    expect(screen.queryByText('Send again')).not.toBeOnTheScreen();
  });

  it('returns to queued after "Send again"', async () => {
    const { user } = await renderRefusedMessage();

    await user.press(getButton(/Not sent/));
    await user.press(getButton('Send again'));

    expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
  });

  it('disappears with a refused message that the user deletes', async () => {
    const { user } = await renderRefusedMessage();

    await user.press(getButton(/Not sent/));
    await user.press(getButton('Delete message'));

    expect(screen.queryByText('Selam')).not.toBeOnTheScreen();
  });
});
