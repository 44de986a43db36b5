import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MessageRow from './message-row';
import { SPACING } from '../../constants/theme';
import { useEarlierMessages } from '../../hooks/use-messages';
import { useTheme } from '../../hooks/use-theme';
import { hasEarlierMessages } from '../../utils/message-history';
import ConnectionPost from '../connections/connection-post';
import ErrorNotice from '../system/error-notice';
import Button from '../ui/button';
import IconButton from '../ui/icon-button';

// An inverted list would put the scrollbar on the left on Android.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const getRowKey = (row) => row.key;

const isScreenAboveEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;

const MessageList = ({ connection, history, rows }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const earlierMessages = useEarlierMessages(connection.id);
  const isHistoryComplete = !hasEarlierMessages(history);
  const lastQueuedAt = rows.at(-1).message.queuedAt;

  // The list follows new messages only near its end, but the user must see what they just sent.
  useEffect(() => {
    if (lastQueuedAt) listRef.current.scrollToEnd({ animated: true });
  }, [lastQueuedAt]);

  const loadEarlierMessages = () => {
    if (!isHistoryComplete && !earlierMessages.isPending) earlierMessages.mutate();
  };

  const header = !isHistoryComplete && (
    <View style={styles.header}>
      <ErrorNotice error={earlierMessages.error} />
      <Button
        label={t('chat.history.loadEarlier')}
        variant="link"
        loading={earlierMessages.isPending}
        onPress={loadEarlierMessages}
      />
    </View>
  );

  // As a list header, the post would stay at the top of a short chat, far from its first message.
  const renderRow = ({ item, index }) => (
    <>
      {index === 0 && isHistoryComplete && (
        <View style={styles.header}>
          <ConnectionPost connection={connection} background="track" />
        </View>
      )}
      <MessageRow row={item} isChatOpen={connection.isChatOpen} />
    </>
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadEarlierMessages}
        onScroll={(event) => setIsScrolledUp(isScreenAboveEnd(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledUp && (
        <IconButton
          icon="arrow-down"
          label={t('chat.history.scrollToLatest')}
          onPress={() => listRef.current.scrollToEnd({ animated: true })}
          style={[styles.scrollButton, { backgroundColor: colors.surfaceRaised }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
  scrollButton: {
    bottom: SPACING.md,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
    position: 'absolute',
    right: SPACING.lg,
  },
});

export default MessageList;
