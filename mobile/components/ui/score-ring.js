import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import AccessibleView from './accessible-view';
import Text from './text';
import { useAnimatedNumber } from './use-animated-number';
import { DURATIONS_MS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const MIN_STRONG_SCORE = 80;
const VIEW_BOX_SIZE = 54;
const RING = { cx: 27, cy: 27, r: 24.5, fill: 'none', strokeWidth: 5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ScoreRing = ({ score, size = VIEW_BOX_SIZE }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useAnimatedNumber(score / 100, { duration: DURATIONS_MS.long, initialValue: 0 });
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <AccessibleView
      role="img"
      aria-label={t('ui.matchScore', { score })}
      style={[styles.container, { height: size, width: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Circle {...RING} stroke={colors.fill} />
          <AnimatedCircle
            {...RING}
            animatedProps={arcProps}
            stroke={score >= MIN_STRONG_SCORE ? colors.primary : colors.amber}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.28, lineHeight: size * 0.4 }}
      >
        {score}
        <Text allowFontScaling={false} style={{ fontSize: size * 0.18, lineHeight: size * 0.4 }}>
          %
        </Text>
      </Text>
    </AccessibleView>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default ScoreRing;
