import AsyncStorage from '@react-native-async-storage/async-storage';

import { enqueueMessage, loadOutbox, useOutboxStore } from '../../stores/outbox-store';
import { CONNECTION_ID, MY_USER_ID } from '../support/chat-factories';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

describe('350 maximum-length Amharic messages', () => {
  const bodies = Array.from({ length: 350 }, (_, index) => `${index}`.padEnd(2000, 'ሰ'));

  beforeEach(() =>
    Promise.all(
      bodies.map((body) =>
        enqueueMessage({ connectionId: CONNECTION_ID, senderId: MY_USER_ID, body }),
      ),
    ),
  );

  it('are stored in values that Android can read', async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    const byteCounts = entries.map(([, value]) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  it('load in order after a restart, whatever the order of their keys', async () => {
    AsyncStorage.getAllKeys.mockResolvedValueOnce((await AsyncStorage.getAllKeys()).reverse());
    useOutboxStore.setState({ messages: [] });

    await loadOutbox(MY_USER_ID);

    expect(useOutboxStore.getState().messages.map(({ body }) => body)).toEqual(bodies);
  });
});
