import { useEffect, useState } from 'react';

import { useAppStateChange } from './use-app-state-change';
import { usePlatform } from '../platform/platform-context';

/** Asks on mount and rechecks on return from the system settings. `permission` starts as null. */
export const useCameraPermission = () => {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setPermission);
  }, [camera]);

  useAppStateChange((appState) => {
    if (appState === 'active') camera.getPermission().then(setPermission);
  });

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
};
