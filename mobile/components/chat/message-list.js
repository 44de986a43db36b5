import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MessageRow from './message-row';
import { useEndAnchor } from './use-end-anchor';
import { SPACING } from '../../constants/theme';
import { useEarlierMessages } from '../../hooks/use-messages';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';
import { hasEarlierMessages } from '../../utils/message-history';
import ConnectionPost from '../connections/connection-post';
import ErrorNotice from '../system/error-notice';
import Button from '../ui/button';
import IconButton from '../ui/icon-button';
import ScrollEdge from '../ui/scroll-edge';

// An inverted list would put the scrollbar on the left on Android.
const START_AT_BOTTOM = { startRenderingFromBottom: true };

const getRowKey = (row) => row.key;

/** `tip` is an optional node above the first message. */
const MessageList = ({ connection, history, rows, tip }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { keyboard } = usePlatform();
  const { listProps, isFarFromEnd, overflowsTop, scrollToEnd } = useEndAnchor();
  const earlierMessages = useEarlierMessages(connection.id);
  const isHistoryComplete = !hasEarlierMessages(history);
  const lastQueuedAt = rows.at(-1).message.queuedAt;

  // The list follows new messages only near its end, but the user must see what they just sent.
  useEffect(() => {
    if (lastQueuedAt) scrollToEnd();
  }, [lastQueuedAt, scrollToEnd]);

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
          {tip}
          <ConnectionPost connection={connection} background="track" />
        </View>
      )}
      <MessageRow row={item} isChatOpen={connection.isChatOpen} />
    </>
  );

  return (
    <View style={styles.container}>
      {overflowsTop && <ScrollEdge />}
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={START_AT_BOTTOM}
        onStartReached={loadEarlierMessages}
        keyboardDismissMode={keyboard.listDismissMode}
        keyboardShouldPersistTaps="handled"
      />
      {isFarFromEnd && (
        <IconButton
          icon="arrow-down"
          label={t('chat.history.scrollToLatest')}
          onPress={scrollToEnd}
          style={[styles.scrollButton, { backgroundColor: colors.surfaceRaised }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
  scrollButton: {
    bottom: SPACING.md,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
    position: 'absolute',
    right: SPACING.lg,
  },
});

export default MessageList;
