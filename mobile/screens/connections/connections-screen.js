import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChatList from '../../components/connections/chat-list';
import RequestList from '../../components/connections/request-list';
import Screen from '../../components/ui/screen';
import SegmentedControl from '../../components/ui/segmented-control';
import TabHeader from '../../components/ui/tab-header';
import { useBadgeCounts } from '../../hooks/use-badge-counts';

const ConnectionsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { incomingRequestCount, unreadMessageCount } = useBadgeCounts();
  // Chosen once, so that a change of the count does not switch the list that the user is reading.
  const [initialView] = useState(incomingRequestCount > 0 ? 'incoming' : 'active');
  const view = route.params?.view ?? initialView;

  const options = [
    { value: 'incoming', label: t('connections.views.incoming'), count: incomingRequestCount },
    { value: 'sent', label: t('connections.views.sent') },
    { value: 'active', label: t('connections.views.active'), count: unreadMessageCount },
  ];

  return (
    <Screen
      padded={false}
      header={
        <TabHeader title={t('connections.title')}>
          <SegmentedControl
            options={options}
            value={view}
            onChange={(selectedView) => navigation.setParams({ view: selectedView })}
          />
        </TabHeader>
      }
    >
      {view === 'active' ? <ChatList /> : <RequestList key={view} view={view} />}
    </Screen>
  );
};

export default ConnectionsScreen;
