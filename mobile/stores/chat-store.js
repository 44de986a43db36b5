import { create } from 'zustand';

/** Chat state that outlives the chat screen. `drafts` and `dismissedTips` are by connection id. */
export const useChatStore = create(() => ({ isSocketReady: false, drafts: {}, dismissedTips: {} }));

export const setSocketReady = (isSocketReady) => useChatStore.setState({ isSocketReady });

export const setDraft = (connectionId, draft) =>
  useChatStore.setState(({ drafts }) => ({ drafts: { ...drafts, [connectionId]: draft } }));

export const getDraft = (connectionId) => useChatStore.getState().drafts[connectionId] ?? '';

export const appendToDraft = (connectionId, text) =>
  setDraft(connectionId, `${getDraft(connectionId).trimEnd()} ${text}`.trimStart());

export const dismissTip = (connectionId) =>
  useChatStore.setState(({ dismissedTips }) => ({
    dismissedTips: { ...dismissedTips, [connectionId]: true },
  }));

export const resetChatStore = () => useChatStore.setState(useChatStore.getInitialState());
