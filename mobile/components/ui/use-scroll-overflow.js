import { useRef, useState } from 'react';

import { SPACING } from '../../constants/theme';

// Up to this distance, only the content's padding is outside the viewport.
const OVERFLOW_TOLERANCE = SPACING.xs;

/** Reports the edges at which the scroll view that receives `scrollProps` clips its content. */
export const useScrollOverflow = (onScroll) => {
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [overflowsTop, setOverflowsTop] = useState(false);
  const [overflowsBottom, setOverflowsBottom] = useState(false);

  const updateMetrics = (changes) => {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setOverflowsTop(offset > OVERFLOW_TOLERANCE);
    setOverflowsBottom(contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE);
  };

  const scrollProps = {
    scrollEventThrottle: 16,
    onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: (event) => {
      updateMetrics({ offset: event.nativeEvent.contentOffset.y });
      onScroll?.(event);
    },
  };

  return { overflowsTop, overflowsBottom, scrollProps };
};
