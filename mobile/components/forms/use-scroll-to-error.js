import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';

const measureOffset = (view) => new Promise((resolve) => view.measure((x, y) => resolve(y)));

export const useScrollToError = () => {
  const scrollRef = useRef(null);
  const [sectionViews] = useState(() => new Map());
  const isMotionReduced = useReducedMotion();

  /** Scrolls to the topmost section that contains a key of `errorsByField`. */
  const scrollToError = async (errorsByField) => {
    const views = Object.keys(errorsByField).flatMap((name) => sectionViews.get(name) ?? []);
    if (views.length === 0) return;

    const offsets = await Promise.all(views.map(measureOffset));
    scrollRef.current?.scrollTo({
      y: Math.max(0, Math.min(...offsets) - SPACING.sm),
      animated: !isMotionReduced,
    });
  };

  return { scrollRef, sectionViews, scrollToError };
};
