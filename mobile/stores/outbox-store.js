import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';

const KEY_PREFIX = 'outbox:';
const STORAGE_VERSION = 1;
const UUID_BYTE_COUNT = 16;

/**
 * The messages that the server has not acknowledged, in sending order. Each is
 * `{clientId, connectionId, senderId, body, queuedAt, queueIndex, errorCode}`,
 * where `errorCode` is null unless the server refused the message.
 */
export const useOutboxStore = create(() => ({ messages: [] }));

const getMessages = () => useOutboxStore.getState().messages;

const getUserKeyPrefix = (userId) => `${KEY_PREFIX}v${STORAGE_VERSION}:${userId}:`;

// One key per message, because Android cannot read a value above about 2 MB.
const getMessageKey = ({ senderId, clientId }) => `${getUserKeyPrefix(senderId)}${clientId}`;

const findKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const getOtherMessages = ({ clientId }) =>
  getMessages().filter((message) => message.clientId !== clientId);

const setMessages = (messages) =>
  useOutboxStore.setState({ messages: messages.sort((a, b) => a.queueIndex - b.queueIndex) });

/** Updates the storage before the state, so that no message is sent before it is stored. */
const saveMessage = async (message) => {
  await AsyncStorage.setItem(getMessageKey(message), JSON.stringify(message));
  setMessages([...getOtherMessages(message), message]);
};

const appendMessage = (message) =>
  saveMessage({
    ...message,
    queuedAt: new Date().toISOString(),
    // The device's clock can move backwards, so `queuedAt` cannot order the queue.
    queueIndex: (getMessages().at(-1)?.queueIndex ?? 0) + 1,
    errorCode: null,
  });

let lastOperation = Promise.resolve();

/** Operations run one at a time, so a message typed during the load follows the stored ones. */
const runExclusively = (operation) => {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
};

export const loadOutbox = (userId) =>
  runExclusively(async () => {
    const entries = await AsyncStorage.multiGet(await findKeys(getUserKeyPrefix(userId)));
    setMessages(entries.map(([, value]) => JSON.parse(value)));
  });

/** Keeps the stored messages, which `loadOutbox` reads when their sender signs in again. */
export const unloadOutbox = () => runExclusively(() => setMessages([]));

export const deleteOtherOutboxes = (userId) =>
  runExclusively(async () => {
    const keys = await findKeys(KEY_PREFIX);
    await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(getUserKeyPrefix(userId))));
  });

export const clearOutbox = () =>
  runExclusively(async () => {
    setMessages([]);
    await AsyncStorage.multiRemove(await findKeys(KEY_PREFIX));
  });

export const enqueueMessage = ({ connectionId, senderId, body }) => {
  const clientId = createUuid({ random: getRandomBytes(UUID_BYTE_COUNT) });
  return runExclusively(() => appendMessage({ clientId, connectionId, senderId, body }));
};

export const requeueMessage = (message) => runExclusively(() => appendMessage(message));

export const markMessageRefused = (clientId, errorCode) =>
  runExclusively(async () => {
    const message = getMessages().find((candidate) => candidate.clientId === clientId);
    if (message) await saveMessage({ ...message, errorCode });
  });

export const removeMessage = (message) =>
  runExclusively(async () => {
    await AsyncStorage.removeItem(getMessageKey(message));
    setMessages(getOtherMessages(message));
  });
