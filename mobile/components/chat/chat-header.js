import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/use-is-online';
import { useTheme } from '../../hooks/use-theme';
import { useChatStore } from '../../stores/chat-store';
import ConnectionMenu from '../connections/connection-menu';
import ProfileLink from '../connections/profile-link';
import Header from '../ui/header';
import Text from '../ui/text';
import VerifiedBadge from '../ui/verified-badge';

/** `connection` is undefined until it has loaded. */
const ChatHeader = ({ connection, onBack }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isSocketReady = useChatStore((state) => state.isSocketReady);

  return (
    <View style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Header onBack={onBack} right={connection && <ConnectionMenu connection={connection} />}>
        {connection && (
          <ProfileLink
            connection={connection}
            avatarSize={40}
            // Without a badge, the name can use the badge's line.
            nameProps={{ numberOfLines: connection.otherUser.isVerified ? 1 : 2 }}
            style={styles.profile}
          >
            {isOnline && !isSocketReady ? (
              <Text variant="secondary">{t('chat.connecting')}</Text>
            ) : (
              connection.otherUser.isVerified && <VerifiedBadge />
            )}
          </ProfileLink>
        )}
      </Header>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, paddingVertical: SPACING.xs },
  // Uses the padding of the icon buttons, so that the Afaan Oromoo badge fits at 320 points.
  profile: { gap: 10, marginLeft: -SPACING.xs, marginRight: -SPACING.md },
});

export default ChatHeader;
