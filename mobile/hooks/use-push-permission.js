import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QUERY_KEYS } from '../constants/query-keys';
import { usePlatform } from '../platform/platform-context';
import { replaceQueryData } from '../services/query-cache';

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

  const { data: state, isFetchedAfterMount: isCurrent } = useQuery({
    queryKey: QUERY_KEYS.pushPermission,
    queryFn: async () => getPermissionState(await push.getPermission()),
    networkMode: 'always',
    // A stale query is read again on each return to the app, as from the system settings.
    staleTime: 0,
  });

  const requestPermission = async () => {
    const permission = await push.requestPermission({ channelName: t('notifications.channel') });
    replaceQueryData(QUERY_KEYS.pushPermission, getPermissionState(permission));
  };

  return { state, isCurrent, requestPermission };
};
