import { Circle, Path, Text } from 'react-native-svg';

import { Group, Shape, Stroke } from './primitives';
import { FONT_FAMILIES } from '../../../constants/fonts';
import { useTheme } from '../../../hooks/use-theme';
import { PALETTE } from '../palette';

const BADGES = {
  plus: { fill: PALETTE.green, path: 'M-8 0H8M0-8V8' },
  check: { fill: PALETTE.green, path: 'M-7.5 .5l5 5 10-11' },
  refresh: { fill: PALETTE.green, path: 'M7.5 3a8 8 0 1 1-.5-7M8-9v6H2' },
  clock: { fill: PALETTE.ochre, path: 'M0-9v9l6 4' },
  question: { fill: PALETTE.red, path: 'M-5-5c0-6 10-6 10 0 0 4-5 3-5 7M0 9v.1' },
  alert: { fill: PALETTE.red, path: 'M0-8.5V2M0 8.5v.1' },
  cross: { fill: PALETTE.red, path: 'M-6-6L6 6M6-6L-6 6' },
};

export const Badge = ({ symbol, ...position }) => {
  const { colors } = useTheme();
  const { fill, path } = BADGES[symbol];

  return (
    <Group {...position}>
      <Circle r={20} fill={fill} stroke={colors.surface} strokeWidth={4} />
      <Stroke d={path} color={PALETTE.white} width={3.6} />
    </Group>
  );
};

export const Sparkle = (position) => (
  <Group {...position}>
    <Path d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10z" fill={PALETTE.gold} />
  </Group>
);

export const Star = ({ color = PALETTE.gold, ...position }) => (
  <Group {...position}>
    <Shape
      d="M0-12l3.7 7.5 8.3 1.2-6 5.8 1.4 8.3L0 6.9l-7.4 3.9L-6 2.5l-6-5.8 8.3-1.2z"
      color={color}
    />
  </Group>
);

export const Heart = (position) => (
  <Group {...position}>
    <Shape d="M0 10C-22-4-8-18 0-6 8-18 22-4 0 10z" color={PALETTE.red} />
  </Group>
);

/** Only for characters that read the same in all four languages. */
export const Lettering = ({ text, color, ...position }) => (
  <Group {...position}>
    <Text
      y={8}
      fill={color}
      fontFamily={FONT_FAMILIES.latin.bold}
      fontSize={22}
      textAnchor="middle"
    >
      {text}
    </Text>
  </Group>
);
