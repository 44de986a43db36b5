import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../platform/platform-context';

const PERMISSION_QUERY_KEY = ['push-permission'];

const getPermissionState = ({ status, canAskAgain }) => {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
};

/**
 * `state` is `granted`, `requestable`, `denied` (only the system settings can change it) or, while
 * it loads, undefined. Until `isCurrent`, it can be the cached state of an earlier launch.
 */
export const usePushPermission = () => {
  const { t } = useTranslation();
  const { push } = usePlatform();
  const queryClient = useQueryClient();

  const { data: state, isFetchedAfterMount: isCurrent } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: async () => getPermissionState(await push.getPermission()),
    networkMode: 'always',
    // A stale query is read again on each return to the app, as from the system settings.
    staleTime: 0,
  });

  const requestPermission = async () => {
    const permission = await push.requestPermission({ channelName: t('notifications.channel') });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, getPermissionState(permission));
  };

  return { state, isCurrent, requestPermission };
};
