import { Circle, Path, Rect } from 'react-native-svg';

import { Group, Stroke } from './primitives';
import { PALETTE } from '../palette';

export const Hourglass = (position) => (
  <Group {...position}>
    <Path
      d="M-18-28c0 18 14 20 14 28s-14 10-14 28h36C18 10 4 8 4 0s14-10 14-28z"
      fill={PALETTE.white}
      stroke={PALETTE.tan}
      strokeWidth={2}
    />
    <Path d="M-11-16h22L0-3zM-14 27Q0 4 14 27z" fill={PALETTE.gold} />
    <Stroke d="M0-4v20" color={PALETTE.gold} width={1.5} />
    <Stroke d="M-21-29h42M-21 29h42" color={PALETTE.rust} width={6} />
  </Group>
);

export const Clock = (position) => (
  <Group {...position}>
    <Stroke d="M-26 34l-8 12M26 34l8 12" color={PALETTE.slate} width={6} />
    <Stroke d="M-42-30q6-12 18-16M42-30q-6-12-18-16" color={PALETTE.rust} width={10} />
    <Circle r={40} fill={PALETTE.white} stroke={PALETTE.ochre} strokeWidth={8} />
    <Stroke d="M0-30v3M30 0h-3M0 30v-3M-30 0h3" color={PALETTE.gray} width={3} />
    <Stroke d="M0-19V0l13 9" color={PALETTE.slate} width={5} />
  </Group>
);

export const Calendar = ({ children, ...position }) => (
  <Group {...position}>
    <Rect
      x={-45}
      y={-39}
      width={90}
      height={84}
      rx={9}
      fill={PALETTE.white}
      stroke={PALETTE.tan}
      strokeWidth={2}
    />
    <Path d="M-46-18v-12a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v12z" fill={PALETTE.green} />
    <Stroke d="M-22-47v14M22-47v14" color={PALETTE.ochre} width={6} />
    {children}
  </Group>
);
