import { Circle, Path, Rect } from 'react-native-svg';

import { Group, Shape, Stroke } from './primitives';
import { PALETTE } from '../palette';

export const Phone = ({ children, ...position }) => (
  <Group {...position}>
    <Rect x={-32} y={-56} width={64} height={112} rx={11} fill={PALETTE.slate} />
    <Rect x={-27} y={-51} width={54} height={102} rx={7} fill={PALETTE.cream} />
    <Stroke d="M-7-45H7" color={PALETTE.slate} width={3.5} />
    {children}
  </Group>
);

/** Shows an ellipsis unless it has children. */
export const Bubble = ({ color = PALETTE.green, tail = 'left', children, ...position }) => (
  <Group {...position}>
    <Rect x={-32} y={-19} width={64} height={38} rx={13} fill={color} />
    <Shape d={tail === 'left' ? 'M-19 16v11l13-11z' : 'M19 16v11L6 16z'} color={color} />
    {children ?? [-14, 0, 14].map((x) => <Circle key={x} cx={x} r={4} fill={PALETTE.white} />)}
  </Group>
);

export const Envelope = (position) => (
  <Group {...position}>
    <Shape d="M-46-10L0-44l46 34v54h-92z" color={PALETTE.ochre} />
    <Rect x={-35} y={-36} width={70} height={66} rx={5} fill={PALETTE.cream} />
    <Stroke d="M-21-20h42M-21-8h28" color={PALETTE.tan} width={5} />
    <Shape d="M-46-9L0 21 46-9v53h-92z" color={PALETTE.gold} />
    <Stroke d="M-42 41l30-21M42 41L12 20" color={PALETTE.ochre} width={2.5} />
  </Group>
);

export const PaperPlane = (position) => (
  <Group {...position}>
    <Shape d="M-14 12l4 24 16-16L42-32z" color={PALETTE.darkGreen} />
    <Shape d="M-42 0l84-32-57 43z" color={PALETTE.green} />
    <Shape d="M42-32L26 32-5 17z" color={PALETTE.brightGreen} />
  </Group>
);

export const Bell = (position) => (
  <Group {...position}>
    <Circle cy={36} r={11} fill={PALETTE.rust} />
    <Circle cy={-44} r={6} fill={PALETTE.ochre} />
    <Path d="M-38 28c8-9 9-20 9-40a29 29 0 0 1 58 0c0 20 1 31 9 40z" fill={PALETTE.gold} />
    <Stroke d="M-38 29h76" color={PALETTE.ochre} width={9} />
    <Stroke d="M-18-10q0-15 11-19" color={PALETTE.cream} />
  </Group>
);

export const Camera = (position) => (
  <Group {...position}>
    <Shape d="M-22-28l7-12h30l7 12z" color={PALETTE.slate} />
    <Rect x={-52} y={-30} width={104} height={72} rx={12} fill={PALETTE.slate} />
    <Rect x={-52} y={-8} width={104} height={28} fill={PALETTE.darkGray} />
    <Circle cy={6} r={22} fill={PALETTE.blue} stroke={PALETTE.cream} strokeWidth={7} />
    <Circle cx={-6} r={5} fill={PALETTE.lightBlue} />
    <Stroke d="M32-19h8" color={PALETTE.gold} width={7} />
  </Group>
);

export const Page = ({ children, ...position }) => (
  <Group {...position}>
    <Rect
      x={-39}
      y={-51}
      width={78}
      height={102}
      rx={8}
      fill={PALETTE.cream}
      stroke={PALETTE.tan}
      strokeWidth={2}
    />
    {children}
  </Group>
);

export const ReportPage = (position) => (
  <Page {...position}>
    <Shape d="M-22-33c10-6 16 5 27 0v17c-11 5-17-6-27 0z" color={PALETTE.red} />
    <Stroke d="M-23-36v34" color={PALETTE.slate} />
    <Stroke d="M-23 12h46M-23 24h36M-23 36h22" color={PALETTE.tan} width={5} />
  </Page>
);

export const Pencil = (position) => (
  <Group {...position}>
    <Path d="M-6 24L0 40l6-16z" fill={PALETTE.tan} />
    <Path d="M-2.3 34L0 40l2.3-6z" fill={PALETTE.slate} />
    <Rect x={-6} y={-40} width={12} height={16} rx={4} fill={PALETTE.red} />
    <Rect x={-6} y={-30} width={12} height={54} fill={PALETTE.gold} />
  </Group>
);
