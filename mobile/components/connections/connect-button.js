import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import PendingRequest from './pending-request';
import RestrictionNotice from './restriction-notice';
import { useRequestConnection } from '../../hooks/use-connections';
import { useCountdown } from '../../hooks/use-countdown';
import { useIsOnline } from '../../hooks/use-is-online';
import { useMe } from '../../hooks/use-me';
import { showErrorToast } from '../../stores/toast-store';
import { getConnectRestriction } from '../../utils/connect-restriction';
import { getErrorMessage } from '../../utils/error-message';
import { playSuccessHaptic } from '../../utils/haptics';
import Button from '../ui/button';

const NewRequestButton = ({ recipientId, jobPostId, retryAt }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const isOnline = useIsOnline();
  const isAtDailyLimit = useCountdown(retryAt) > 0;
  const restriction = getConnectRestriction({ me, isAtDailyLimit, isOnline });
  const request = useRequestConnection({
    onSuccess: playSuccessHaptic,
    onError: (error) => showErrorToast(getErrorMessage(error, t)),
  });

  return (
    <>
      <RestrictionNotice restriction={restriction} retryAt={retryAt} />
      <Button
        label={t('connections.connect.label')}
        icon="person-add"
        disabled={restriction !== null}
        loading={request.isPending}
        onPress={() => request.mutate({ recipientId, jobPostId })}
      />
    </>
  );
};

/** The footer of a profile or a post. `connectStatus` is the field of that name in its response. */
const ConnectButton = ({ recipient, jobPostId, connectStatus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connection, retryAt } = connectStatus;

  if (!connection) {
    return <NewRequestButton recipientId={recipient.id} jobPostId={jobPostId} retryAt={retryAt} />;
  }

  // `pop` returns to the chat that this screen was opened from, instead of stacking a second one.
  const openChat = () =>
    navigation.navigate('Chat', { connectionId: connection.id }, { pop: true });

  return connection.state === 'active' ? (
    <Button label={t('connections.connect.openChat')} icon="chatbubbles" onPress={openChat} />
  ) : (
    <PendingRequest connection={connection} name={recipient.displayName} onAccepted={openChat} />
  );
};

export default ConnectButton;
