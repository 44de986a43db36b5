import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from './use-is-online';
import { usePushPermission } from './use-push-permission';
import { usePlatform } from '../platform/platform-context';
import { saveDeviceToken } from '../services/notification-service';

/**
 * Sends the device token once per launch. A failure is retried on reconnect and is not shown,
 * because the in-app counts do not depend on push.
 */
export const usePushRegistration = () => {
  const { push } = usePlatform();
  const isOnline = useIsOnline();
  const { state, isCurrent, requestPermission } = usePushPermission();

  const { mutate: registerDevice, isSuccess: isRegistered } = useMutation({
    mutationFn: async () => {
      // With the permission granted, this shows no prompt and only creates Android's channel.
      await requestPermission();
      const deviceToken = await push.getDeviceToken();
      if (deviceToken) await saveDeviceToken(deviceToken);
    },
  });
  const shouldRegister = isCurrent && state === 'granted' && isOnline && !isRegistered;

  useEffect(() => {
    if (shouldRegister) registerDevice();
  }, [registerDevice, shouldRegister]);
};
