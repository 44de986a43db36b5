import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import PoseSymbol from './pose-symbol';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { SELFIE_POSES } from '../../../constants/verification';
import { useTheme } from '../../../hooks/use-theme';
import Icon from '../../ui/icon';
import IconTile from '../../ui/icon-tile';

const TILE_SIZE = SIZES.touchTarget;

const PoseTile = ({ poseName, isCurrent }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        isCurrent && styles.currentTile,
        { backgroundColor: isCurrent ? colors.primary : colors.fill },
      ]}
    >
      <PoseSymbol poseName={poseName} size={28} color={isCurrent ? 'onPrimary' : 'textSecondary'} />
    </View>
  );
};

/** Repeats the prompts as pictograms. `currentIndex` is undefined before the sequence starts. */
const PoseTracker = ({ currentIndex = -1 }) => (
  <View aria-hidden style={styles.row}>
    {SELFIE_POSES.map(({ name }, index) => (
      <Fragment key={name}>
        {index > 0 && <Icon name="chevron-forward" size={14} color="textTertiary" />}
        {index < currentIndex ? (
          <IconTile icon="checkmark" size={TILE_SIZE} />
        ) : (
          <PoseTile poseName={name} isCurrent={index === currentIndex} />
        )}
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  tile: {
    alignItems: 'center',
    borderRadius: RADII.md,
    height: TILE_SIZE,
    justifyContent: 'center',
    width: TILE_SIZE,
  },
  currentTile: { transform: [{ scale: 1.16 }] },
});

export default PoseTracker;
