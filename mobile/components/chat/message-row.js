import { StyleSheet, View } from 'react-native';

import MessageBubble from './message-bubble';
import RefusedMessage from './refused-message';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../hooks/use-theme';
import { getMessageTimestamp } from '../../utils/chat-rows';
import Text from '../ui/text';

/** `row` is an element of the result of buildChatRows. */
const MessageRow = ({ row, isChatOpen }) => {
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const { message, isOwn, isFirstOfDay, isLastOfSender } = row;

  return (
    <View style={[styles.row, isLastOfSender && styles.lastOfSender]}>
      {isFirstOfDay && (
        <View style={[styles.day, { backgroundColor: colors.track }]}>
          <Text role="heading" variant="caption" weight="medium" color="textSecondary">
            {formatDay(getMessageTimestamp(message))}
          </Text>
        </View>
      )}
      {message.errorCode ? (
        <RefusedMessage key={row.key} message={message} canRetry={isChatOpen} />
      ) : (
        <MessageBubble message={message} variant={isOwn ? 'own' : 'other'} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: 3, paddingHorizontal: SPACING.lg },
  lastOfSender: { paddingBottom: 10 },
  day: {
    alignSelf: 'center',
    borderRadius: RADII.full,
    marginBottom: SPACING.md,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

export default MessageRow;
