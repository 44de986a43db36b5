import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChatCard from './chat-card';
import ChatListSkeleton from './chat-list-skeleton';
import EmptyConnections from './empty-connections';
import { SPACING } from '../../constants/theme';
import { useConnections } from '../../hooks/use-connections';
import NotificationPrompt from '../notifications/notification-prompt';
import Button from '../ui/button';
import Card from '../ui/card';
import PagedList from '../ui/paged-list';
import SectionHeading from '../ui/section-heading';
import SectionState from '../ui/section-state';

const renderChat = ({ item }) => <ChatCard connection={item} />;

const PastChats = ({ query }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeading title={t('connections.views.past')} />
      {query.data ? (
        query.data.map((connection) => <ChatCard key={connection.id} connection={connection} />)
      ) : (
        <Card list>
          <SectionState query={query} />
        </Card>
      )}
      {query.hasNextPage && (
        <Button
          label={t('connections.showMore')}
          variant="link"
          loading={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
};

/** The active connections, followed by the ended ones. */
const ChatList = () => {
  const activeQuery = useConnections('active');
  const pastQuery = useConnections('past');
  const isActiveListComplete = activeQuery.data !== undefined && !activeQuery.hasNextPage;
  const hasPastSection = pastQuery.data?.length > 0 || pastQuery.isLoadingError;

  return (
    <PagedList
      query={activeQuery}
      renderItem={renderChat}
      skeleton={<ChatListSkeleton />}
      emptyState={<EmptyConnections view="active" compact={hasPastSection} />}
      footer={
        <>
          {activeQuery.data?.length > 0 && <NotificationPrompt style={styles.prompt} />}
          {isActiveListComplete && hasPastSection && <PastChats query={pastQuery} />}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  prompt: { marginTop: SPACING.md },
  section: { gap: SPACING.md, paddingTop: SPACING.lg },
});

export default ChatList;
