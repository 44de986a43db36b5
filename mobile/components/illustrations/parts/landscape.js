import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Group, Shape, Stroke } from './primitives';
import { PALETTE } from '../palette';

/** The origin is the centre of the base. */
export const House = ({ roof = PALETTE.red, wall = PALETTE.sand, ...position }) => (
  <Group {...position}>
    <Rect x={-36} y={-58} width={72} height={58} fill={wall} />
    <Shape d="M-43-57L0-85l43 28z" color={roof} />
    <Path d="M-23 0v-29a8.6 8.6 0 0 1 17.2 0V0z" fill={PALETTE.darkGreen} />
    <Rect x={6} y={-41} width={17} height={16} rx={2} fill={PALETTE.gold} />
  </Group>
);

/** An acacia. The origin is the base of the trunk. */
export const Tree = ({ color = PALETTE.green, ...position }) => (
  <Group {...position}>
    <Stroke d="M0 0v-34m0 16l-13-15m13 11l12-12" color={color} width={3.5} />
    <Ellipse cy={-39} rx={30} ry={8} fill={color} />
    <Ellipse cx={3} cy={-46} rx={18} ry={6} fill={color} />
  </Group>
);

export const Sun = (position) => (
  <Group {...position}>
    <Circle r={14} fill={PALETTE.gold} />
  </Group>
);

export const Cloud = ({ color = PALETTE.lightBlue, ...position }) => (
  <Group {...position}>
    <Path d="M-26 18a15 15 0 0 1-2-29.8 23 23 0 0 1 44-5A17.5 17.5 0 1 1 24 18z" fill={color} />
  </Group>
);
