import { useCallback, useRef, useState } from 'react';

const END_TOLERANCE = 48;

/**
 * Keeps a FlashList at its end until the user scrolls up. FlashList's own
 * `autoscrollToBottomThreshold` loses the end when the list shrinks, as it does for the keyboard.
 */
export const useEndAnchor = () => {
  const listRef = useRef(null);
  const isAnchoredRef = useRef(true);
  const lastOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [overflowsTop, setOverflowsTop] = useState(false);

  const scrollToEnd = useCallback(() => {
    isAnchoredRef.current = true;
    // FlashList's scrollToEnd runs in a timer, which throws if the list has unmounted by then.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const restoreAnchor = () => {
    if (isAnchoredRef.current) scrollToEnd();
  };

  const trackScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) isAnchoredRef.current = true;
    else if (contentOffset.y < lastOffsetRef.current) isAnchoredRef.current = false;
    lastOffsetRef.current = contentOffset.y;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height);
    setOverflowsTop(contentOffset.y > 0);
  };

  const listProps = {
    ref: listRef,
    onLayout: restoreAnchor,
    onContentSizeChange: restoreAnchor,
    onScroll: trackScroll,
  };
  return { listProps, isFarFromEnd, overflowsTop, scrollToEnd };
};
