import { StyleSheet, View } from 'react-native';

import StatusIcon from './status-icon';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../hooks/use-theme';
import { getMessageStatus, getMessageTimestamp } from '../../utils/chat-rows';
import Text from '../ui/text';

const VARIANTS = {
  own: { background: 'cover', border: 'cover', body: 'onCover', time: 'onCoverSecondary' },
  other: { background: 'surface', border: 'border', body: 'text', time: 'textTertiary' },
  refused: {
    background: 'dangerTint',
    border: 'dangerBorder',
    body: 'text',
    time: 'textSecondary',
  },
};

const MessageBubble = ({ message, variant }) => {
  const { colors } = useTheme();
  const { formatTimestampTime } = useFormatters();
  const tokens = VARIANTS[variant];

  return (
    <View
      style={[
        styles.bubble,
        variant === 'other' ? styles.other : styles.own,
        { backgroundColor: colors[tokens.background], borderColor: colors[tokens.border] },
      ]}
    >
      <Text selectable={variant !== 'refused'} color={tokens.body} style={styles.body}>
        {message.body}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" color={tokens.time}>
          {formatTimestampTime(getMessageTimestamp(message))}
        </Text>
        {variant === 'own' && (
          <StatusIcon status={getMessageStatus(message)} color={tokens.time} readColor="gold" />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The time follows a short message on its line, and wraps below a longer one.
  bubble: {
    alignItems: 'flex-end',
    borderRadius: 18,
    borderWidth: 1,
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '84%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
  body: { flexShrink: 1 },
  details: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, marginLeft: 'auto' },
});

export default MessageBubble;
