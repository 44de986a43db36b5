import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { DURATIONS_MS, RADII, SPACING } from '../../../constants/theme';
import { SELFIE_FORMAT, SELFIE_POSES } from '../../../constants/verification';
import { useTheme } from '../../../hooks/use-theme';
import Icon from '../../ui/icon';
import Text from '../../ui/text';
import { useAnimatedNumber } from '../../ui/use-animated-number';

const MAX_WIDTH_FRACTION = 0.8;
// In a view box of 300 by 400. The ring runs clockwise from the top.
const MASK_PATH = 'M-5-5H305V405H-5zM150 15a135 185 0 0 1 0 370a135 185 0 0 1 0-370z';
const RING = { d: 'M150 4a146 196 0 0 1 0 392a146 196 0 0 1 0-392', fill: 'none', strokeWidth: 7 };
const RING_LENGTH = 1081;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const getProgress = ({ poseIndex, remainingSeconds }) => {
  const poseProgress = 1 - remainingSeconds / (SELFIE_POSES[poseIndex].countdownSeconds + 1);
  return (poseIndex + poseProgress) / SELFIE_POSES.length;
};

const CountdownBadge = ({ remainingSeconds }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      {remainingSeconds > 0 ? (
        <Text role="timer" variant="title" color="onPrimary" allowFontScaling={false}>
          {remainingSeconds}
        </Text>
      ) : (
        <Icon name="camera" size={24} color="onPrimary" />
      )}
    </View>
  );
};

/** Shows `children`, the camera view, through an oval whose ring fills as `countdown` advances. */
const SelfieOval = ({ countdown, children }) => {
  const { colors } = useTheme();
  const maxHeight = (useWindowDimensions().width * MAX_WIDTH_FRACTION) / SELFIE_FORMAT.aspectRatio;
  const progress = useAnimatedNumber(countdown ? getProgress(countdown) : 0, {
    duration: DURATIONS_MS.long,
  });
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));

  return (
    <View style={[styles.oval, { maxHeight }]}>
      {children}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 300 400"
        style={StyleSheet.absoluteFill}
      >
        <Path d={MASK_PATH} fill={colors.surface} fillRule="evenodd" />
        <Path {...RING} stroke={colors.border} />
        <AnimatedPath
          {...RING}
          animatedProps={arcProps}
          stroke={colors.primary}
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          strokeLinecap="round"
        />
      </Svg>
      {countdown && <CountdownBadge remainingSeconds={countdown.remainingSeconds} />}
    </View>
  );
};

const styles = StyleSheet.create({
  oval: {
    alignSelf: 'center',
    aspectRatio: SELFIE_FORMAT.aspectRatio,
    flex: 1,
    marginBottom: SPACING.sm,
  },
  badge: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADII.full,
    borderWidth: 4,
    bottom: -SPACING.lg,
    height: 56,
    justifyContent: 'center',
    position: 'absolute',
    width: 56,
  },
});

export default SelfieOval;
