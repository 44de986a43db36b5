import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import Toast from './toast';
import { ToastOutletContext } from './toast-outlet';
import { DURATIONS_MS } from '../../constants/theme';
import { hideToast, useToastStore } from '../../stores/toast-store';

const TOAST_DURATION_MS = 4000;

/**
 * Draws the toast above `children`, or in the ToastOutlet of their top overlay. The toast remounts
 * when it moves, so its announcement, timer and entrance animation are kept here.
 */
const ToastHost = ({ children }) => {
  const toast = useToastStore((state) => state.toast);
  const entranceProgress = useSharedValue(0);
  const [outletIds, setOutletIds] = useState([]);

  const registerOutlet = useCallback((outletId) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) return undefined;

    AccessibilityInfo.announceForAccessibility(toast.message);
    entranceProgress.set(withTiming(1, { duration: DURATIONS_MS.medium }));
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
      entranceProgress.set(0);
    };
  }, [entranceProgress, toast]);

  const topOutletId = outletIds.at(-1);
  const toastElement = toast && <Toast {...toast} entranceProgress={entranceProgress} />;

  return (
    <ToastOutletContext value={{ registerOutlet, topOutletId, toastElement }}>
      {children}
      {!topOutletId && toastElement}
    </ToastOutletContext>
  );
};

export default ToastHost;
