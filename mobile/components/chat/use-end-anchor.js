import { useCallback, useRef, useState } from 'react';

const END_TOLERANCE = 48;

/**
 * Keeps a FlashList at its end until the user scrolls up. FlashList's own
 * `autoscrollToBottomThreshold` loses the end when the list shrinks, as it does for the keyboard.
 */
export const useEndAnchor = () => {
  const listRef = useRef(null);
  const isAnchoredRef = useRef(true);
  const isDraggingRef = useRef(false);
  const lastScrollRef = useRef({ offset: 0, endOffset: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [overflowsTop, setOverflowsTop] = useState(false);

  const scrollToEnd = useCallback(() => {
    isAnchoredRef.current = true;
    // FlashList's scrollToEnd runs in a timer, which throws if the list has unmounted by then.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  // A drag closes the keyboard, which resizes the list on every frame.
  const restoreAnchor = () => {
    if (isAnchoredRef.current && !isDraggingRef.current) scrollToEnd();
  };

  const trackScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const offset = contentOffset.y;
    const endOffset = contentSize.height - layoutMeasurement.height;
    const distanceToEnd = endOffset - offset;
    // A resize of the list or of its content also reduces the offset, but it changes `endOffset`.
    const lastScroll = lastScrollRef.current;
    const hasScrolledUp = offset < lastScroll.offset && endOffset === lastScroll.endOffset;
    if (distanceToEnd <= END_TOLERANCE) isAnchoredRef.current = true;
    else if (hasScrolledUp) isAnchoredRef.current = false;
    lastScrollRef.current = { offset, endOffset };
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height);
    setOverflowsTop(offset > 0);
  };

  const startDrag = () => {
    isDraggingRef.current = true;
  };

  const endDrag = (event) => {
    isDraggingRef.current = false;
    isAnchoredRef.current = false;
    trackScroll(event);
  };

  const listProps = {
    ref: listRef,
    onLayout: restoreAnchor,
    onContentSizeChange: restoreAnchor,
    onScroll: trackScroll,
    onScrollBeginDrag: startDrag,
    onScrollEndDrag: endDrag,
  };
  return { listProps, isFarFromEnd, overflowsTop, scrollToEnd };
};
