import { StyleSheet } from 'react-native';

import EmptyConnections from './empty-connections';
import RequestCard from './request-card';
import { SPACING } from '../../constants/theme';
import { useConnections } from '../../hooks/use-connections';
import NotificationPrompt from '../notifications/notification-prompt';
import PagedList from '../ui/paged-list';

// Without the key, a recycled card would show its open sheet for another request.
const renderRequest = ({ item }) => <RequestCard key={item.id} connection={item} />;

const RequestList = ({ view }) => {
  const query = useConnections(view);

  return (
    <PagedList
      query={query}
      renderItem={renderRequest}
      emptyState={<EmptyConnections view={view} />}
      footer={query.data?.length > 0 && <NotificationPrompt style={styles.prompt} />}
    />
  );
};

const styles = StyleSheet.create({
  prompt: { marginTop: SPACING.md },
});

export default RequestList;
