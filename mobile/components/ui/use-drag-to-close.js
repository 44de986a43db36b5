import { useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../../constants/theme';

const MIN_CLOSING_DISTANCE = 64;

/** Follows a downward drag on the view that receives `dragProps`; a long one calls `onClose`. */
export const useDragToClose = (onClose) => {
  const dragDistance = useSharedValue(0);
  const startYRef = useRef(0);

  const getDistance = (event) => Math.max(0, event.nativeEvent.pageY - startYRef.current);
  const resetDistance = () => dragDistance.set(withTiming(0, { duration: DURATIONS_MS.medium }));

  const dragProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      startYRef.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => dragDistance.set(getDistance(event)),
    onResponderRelease: (event) => {
      // The owner can refuse to close, as ConfirmSheet does while its request is pending.
      resetDistance();
      if (getDistance(event) >= MIN_CLOSING_DISTANCE) onClose();
    },
    onResponderTerminate: resetDistance,
  };

  return { dragDistance, dragProps };
};
