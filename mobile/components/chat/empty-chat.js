import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMe } from '../../hooks/use-me';
import { appendToDraft } from '../../stores/chat-store';
import Chip from '../ui/chip';
import EmptyState from '../ui/empty-state';

const FirstMessagePrompt = ({ connectionId }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const suggestions = [
    t(`chat.suggestions.${me.role}.greeting`),
    t(`chat.suggestions.${me.role}.question`),
    t('chat.suggestions.meeting'),
  ];

  return (
    <EmptyState
      compact
      illustration="emptyChat"
      title={t('chat.empty.title')}
      message={t('chat.empty.message')}
      style={styles.prompt}
    >
      <View style={styles.suggestions}>
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => appendToDraft(connectionId, text)} />
        ))}
      </View>
    </EmptyState>
  );
};

const EmptyChat = ({ connection }) => {
  const { t } = useTranslation();
  if (connection.isChatOpen) return <FirstMessagePrompt connectionId={connection.id} />;

  return connection.state === 'requested' ? (
    <EmptyState
      illustration="noSentRequests"
      title={t('chat.empty.requestedTitle')}
      message={t('chat.empty.requestedMessage')}
    />
  ) : (
    <EmptyState
      illustration="noChats"
      title={t('chat.empty.closedTitle')}
      message={t('chat.empty.closedMessage')}
    />
  );
};

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, paddingVertical: 0 },
  suggestions: { alignItems: 'center', gap: SPACING.sm },
});

export default EmptyChat;
