import EmptyConnections from './empty-connections';
import RequestCard from './request-card';
import { useConnections } from '../../hooks/use-connections';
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
    />
  );
};

export default RequestList;
