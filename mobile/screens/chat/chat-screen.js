import ChatFooter from '../../components/chat/chat-footer';
import ChatHeader from '../../components/chat/chat-header';
import ChatSkeleton from '../../components/chat/chat-skeleton';
import Conversation from '../../components/chat/conversation';
import QueryState, { isUnavailable } from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import { useConnection } from '../../hooks/use-connections';

const ChatScreen = ({ navigation, route }) => {
  const { connectionId } = route.params;
  const query = useConnection(connectionId);
  const connection = isUnavailable(query) ? undefined : query.data;

  return (
    <Screen
      // A notification can replace the route's parameters while a sheet of the previous chat is open.
      key={connectionId}
      padded={!connection}
      topColor="surface"
      header={<ChatHeader connection={connection} onBack={navigation.goBack} />}
      footer={connection && <ChatFooter connection={connection} />}
    >
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {() => <Conversation connection={connection} />}
      </QueryState>
    </Screen>
  );
};

export default ChatScreen;
