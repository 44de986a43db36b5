import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsChatCompact } from './use-is-chat-compact';
import { SPACING } from '../../constants/theme';
import { useMe } from '../../hooks/use-me';
import { appendToDraft } from '../../stores/chat-store';
import Card from '../ui/card';
import EmptyState from '../ui/empty-state';
import Icon from '../ui/icon';
import Text from '../ui/text';

const Suggestions = ({ connectionId }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const texts = [
    t(`chat.suggestions.${me.role}.greeting`),
    t(`chat.suggestions.${me.role}.question`),
    t('chat.suggestions.meeting'),
  ];

  return (
    <View style={styles.suggestions}>
      {texts.map((text) => (
        <Card
          key={text}
          onPress={() => appendToDraft(connectionId, text)}
          style={styles.suggestion}
        >
          <Text variant="label" weight="medium" style={styles.suggestionText}>
            {text}
          </Text>
          <Icon name="add-circle" color="primaryText" />
        </Card>
      ))}
    </View>
  );
};

const FirstMessagePrompt = ({ connectionId }) => {
  const { t } = useTranslation();
  const isCompact = useIsChatCompact();

  return (
    <View style={styles.prompt}>
      {isCompact ? (
        <Text role="heading" weight="semibold" align="center">
          {t('chat.empty.title')}
        </Text>
      ) : (
        <EmptyState
          compact
          illustration="emptyChat"
          title={t('chat.empty.title')}
          message={t('chat.empty.message')}
          style={styles.introduction}
        />
      )}
      <Suggestions connectionId={connectionId} />
    </View>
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
  prompt: { flexGrow: 1, gap: SPACING.sm, justifyContent: 'center' },
  introduction: { paddingVertical: SPACING.sm },
  suggestions: { gap: SPACING.sm },
  suggestion: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  suggestionText: { flex: 1 },
});

export default EmptyChat;
