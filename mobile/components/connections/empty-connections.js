import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/use-me';
import EmptyState from '../ui/empty-state';

const ILLUSTRATIONS = { incoming: 'noIncomingRequests', sent: 'noSentRequests', active: 'noChats' };

const EmptyConnections = ({ view, compact }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: me } = useMe();

  return (
    <EmptyState
      illustration={ILLUSTRATIONS[view]}
      title={t(`connections.empty.${view}.title`)}
      message={t(`connections.empty.${view}.message`)}
      compact={compact}
      action={{
        label: t(`connections.empty.action.${me.role}`),
        icon: 'search',
        onPress: () => navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
};

export default EmptyConnections;
