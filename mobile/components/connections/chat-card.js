import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ConnectionMenu from './connection-menu';
import MessagePreview from './message-preview';
import ReviewButton from './review-button';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { useOutboxMessages } from '../../hooks/use-messages';
import { useScaledWindow } from '../../hooks/use-scaled-window';
import { getToday, splitTimestamp } from '../../utils/calendar';
import { getMessageTimestamp } from '../../utils/chat-rows';
import { formatPostTitle } from '../../utils/post-title';
import { formatUserName } from '../../utils/user-name';
import UserAvatar from '../profile/user-avatar';
import Card from '../ui/card';
import Pressable from '../ui/pressable';
import ServiceIcon from '../ui/service-icon';
import Text from '../ui/text';

// In a narrower window, a long Ethiopian time beside the name would truncate it.
const MIN_INLINE_TIME_WINDOW_WIDTH = 360;

/** An active or an ended connection in the list of chats. */
const ChatCard = ({ connection }) => {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const isTimeInline = useScaledWindow().width >= MIN_INLINE_TIME_WINDOW_WIDTH;
  const { navigate } = useNavigation();
  const { formatRelativeTime, formatTimestampTime } = useFormatters();
  const { id: connectionId, otherUser, post } = connection;
  const lastMessage = useOutboxMessages(connectionId).at(-1) ?? connection.lastMessage;
  const lastActivityAt = lastMessage ? getMessageTimestamp(lastMessage) : connection.respondedAt;
  const wasActiveToday = splitTimestamp(lastActivityAt).date === getToday();
  const isEnded = connection.state === 'ended';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Pressable onPress={() => navigate('Chat', { connectionId })} style={styles.link}>
          {!isNarrowWindow && <UserAvatar user={otherUser} size={52} />}
          <View style={styles.labels}>
            <View style={isTimeInline && styles.line}>
              <Text weight="semibold" numberOfLines={1} style={isTimeInline && styles.fill}>
                {formatUserName(otherUser, t)}
              </Text>
              {!isEnded && (
                <Text variant="caption">
                  {wasActiveToday
                    ? formatTimestampTime(lastActivityAt)
                    : formatRelativeTime(lastActivityAt)}
                </Text>
              )}
            </View>
            {post && (
              <View style={styles.line}>
                <ServiceIcon service={post.services[0]} size={15} />
                <Text variant="tag" color="textSecondary" style={styles.fill}>
                  {formatPostTitle(post, t)}
                </Text>
              </View>
            )}
            {isEnded ? (
              <Text variant="caption">
                {t('connections.row.ended', { time: formatRelativeTime(connection.endedAt) })}
              </Text>
            ) : (
              <MessagePreview connection={connection} message={lastMessage} />
            )}
          </View>
        </Pressable>
        {isEnded && (
          <ConnectionMenu connection={connection} color="textTertiary" style={styles.menu} />
        )}
      </View>
      {isEnded && <ReviewButton connection={connection} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  header: { alignItems: 'center', flexDirection: 'row' },
  link: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  line: { alignItems: 'center', columnGap: 6, flexDirection: 'row' },
  fill: { flex: 1 },
  menu: { marginRight: -SPACING.sm },
});

export default ChatCard;
