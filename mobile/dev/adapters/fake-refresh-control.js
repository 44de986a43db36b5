import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';

const MIN_PULL_DISTANCE = 80;

/** Refreshes after a downward drag with the mouse, and draws Android's indicator. */
const FakeRefreshControl = ({
  enabled,
  refreshing,
  onRefresh,
  tintColor,
  progressBackgroundColor,
  style,
  children,
}) => {
  const dragStartYRef = useRef(0);

  const startDrag = (event) => {
    dragStartYRef.current = event.clientY;
  };

  // A drag ends with a click, which must not press the card under the pointer.
  const endDrag = (event) => {
    const isPull = event.clientY - dragStartYRef.current >= MIN_PULL_DISTANCE;
    if (!enabled || !isPull || !event.currentTarget.contains(event.target)) return;

    event.stopPropagation();
    getSelection().empty();
    onRefresh();
  };

  return (
    <View style={style}>
      <div onPointerDown={startDrag} onClickCapture={endDrag} style={{ display: 'contents' }}>
        {children}
      </div>
      {refreshing && (
        <ActivityIndicator
          testID="refresh-indicator"
          color={tintColor}
          style={[styles.indicator, { backgroundColor: progressBackgroundColor }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'center',
    borderRadius: RADII.full,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
    height: 40,
    position: 'absolute',
    top: SPACING.xl,
    width: 40,
  },
});

export default FakeRefreshControl;
