import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ChatSkeleton from './chat-skeleton';
import EmptyChat from './empty-chat';
import MessageList from './message-list';
import PhonePanel from './phone-panel';
import SafetyTipBanner from './safety-tip-banner';
import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/use-is-short-window';
import { useMessageHistory, useOutboxMessages } from '../../hooks/use-messages';
import { useReadReceipts } from '../../hooks/use-read-receipts';
import { useAuthStore } from '../../stores/auth-store';
import { buildChatRows } from '../../utils/chat-rows';
import QueryState from '../ui/query-state';

const EMPTY_HISTORY = [];

const Conversation = ({ connection }) => {
  const userId = useAuthStore((state) => state.userId);
  const historyQuery = useMessageHistory(connection.id);
  const history = historyQuery.data ?? EMPTY_HISTORY;
  const outboxMessages = useOutboxMessages(connection.id);
  const rows = useMemo(
    () => buildChatRows({ history, outboxMessages, userId }),
    [history, outboxMessages, userId],
  );
  useReadReceipts(connection, history);

  // In a short window, a pinned tip leaves no room for messages, so it scrolls with them.
  const isTipPinned = !useIsShortWindow();
  const tip = connection.isChatOpen && historyQuery.data && (
    <SafetyTipBanner connectionId={connection.id} />
  );
  const scrollingTip = !isTipPinned && tip;

  return (
    <>
      <PhonePanel connection={connection}>{isTipPinned && tip}</PhonePanel>
      {rows.length > 0 ? (
        <MessageList connection={connection} history={history} rows={rows} tip={scrollingTip} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {scrollingTip}
          <QueryState query={historyQuery} skeleton={<ChatSkeleton />}>
            {() => <EmptyChat connection={connection} />}
          </QueryState>
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

export default Conversation;
