import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMessageStatus } from '../../utils/chat-rows';
import StatusIcon from '../chat/status-icon';
import AccessibleView from '../ui/accessible-view';
import CountBadge from '../ui/count-badge';
import Text from '../ui/text';

const MessagePreview = ({ connection: { otherUser, unreadCount }, message }) => {
  const { t } = useTranslation();
  if (!message) {
    return (
      <Text variant="label" weight="medium" color="primaryText">
        {t('connections.row.noMessages')}
      </Text>
    );
  }

  return (
    <View style={styles.preview}>
      {message.senderId !== otherUser.id && (
        <StatusIcon
          status={getMessageStatus(message)}
          color="textTertiary"
          readColor="primaryText"
        />
      )}
      <Text variant={unreadCount > 0 ? 'label' : 'secondary'} numberOfLines={1} style={styles.body}>
        {message.body}
      </Text>
      {unreadCount > 0 && (
        <AccessibleView role="img" aria-label={t('connections.row.unread', { unreadCount })}>
          <CountBadge count={unreadCount} />
        </AccessibleView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  body: { flex: 1 },
});

export default MessagePreview;
