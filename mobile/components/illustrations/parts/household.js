import { Circle, Path, Rect } from 'react-native-svg';

import { Group, Shape, Stroke } from './primitives';
import { PALETTE } from '../palette';

/** A jebena, the Ethiopian coffee pot. The origin is the centre of the base. */
export const CoffeePot = (position) => (
  <Group {...position}>
    <Stroke d="M-6-76c-34-6-36 26-18 36" color={PALETTE.rust} width={5} />
    <Shape d="M20-40l20-18 3 3-16 30zM-8-52l3-28-4-8H9l-4 8 3 28z" color={PALETTE.rust} />
    <Circle cy={-31} r={28} fill={PALETTE.rust} />
    <Shape d="M-5-91l5-9 5 9z" color={PALETTE.red} />
    <Stroke d="M-21-29l7-7 7 7 7-7 7 7 7-7 7 7" color={PALETTE.cream} width={2.5} />
    <Stroke d="M-17-4h34" color={PALETTE.gold} width={8} />
  </Group>
);

/** A sini, the handleless coffee cup. The origin is the centre of the base. */
export const Cup = ({ hasSteam = true, ...position }) => (
  <Group {...position}>
    <Path
      d="M-16-24h32C16-10 11-5 7-3v3H-7v-3c-4-2-9-7-9-21z"
      fill={PALETTE.white}
      stroke={PALETTE.tan}
    />
    <Path d="M-15.5-19h31" stroke={PALETTE.green} strokeWidth={3} />
    <Path d="M0-15l4 4-4 4-4-4z" fill={PALETTE.red} />
    {hasSteam && (
      <Stroke d="M-5-30q-4-4 0-8t0-8M5-30q-4-4 0-8t0-8" color={PALETTE.gray} width={2.5} />
    )}
  </Group>
);

export const Padlock = (position) => (
  <Group {...position}>
    <Stroke d="M-19-8v-16a19 19 0 0 1 38 0v16" color={PALETTE.darkGray} width={9} />
    <Rect x={-34} y={-12} width={68} height={56} rx={11} fill={PALETTE.gold} />
    <Circle cy={11} r={7} fill={PALETTE.rust} />
    <Stroke d="M0 14v13" color={PALETTE.rust} width={6} />
  </Group>
);

export const Key = (position) => (
  <Group {...position}>
    <Stroke d="M26 2v14M44 2v18" color={PALETTE.ochre} width={10} />
    <Stroke d="M-10 0h58" color={PALETTE.gold} width={12} />
    <Circle cx={-30} r={19} fill="none" stroke={PALETTE.gold} strokeWidth={13} />
  </Group>
);

export const Magnifier = ({ children, ...position }) => (
  <Group {...position}>
    <Stroke d="M28 28l24 24" color={PALETTE.rust} width={12} />
    <Circle r={36} fill={PALETTE.lightGreen} />
    {children}
    <Circle r={36} fill="none" stroke={PALETTE.gold} strokeWidth={9} />
  </Group>
);

export const Banknote = (position) => (
  <Group {...position}>
    <Rect x={-44} y={-24} width={88} height={48} rx={5} fill={PALETTE.brightGreen} />
    <Rect x={-38} y={-18} width={76} height={36} rx={3} fill={PALETTE.lightGreen} />
    <Circle r={12} fill={PALETTE.green} />
    <Stroke d="M-29 0h7M22 0h7" color={PALETTE.green} />
  </Group>
);

/** The origin is the centre of the base. */
export const Suitcase = (position) => (
  <Group {...position}>
    <Stroke d="M-14-58v-11h28v11" color={PALETTE.darkGray} width={5} />
    <Rect x={-42} y={-58} width={84} height={58} rx={9} fill={PALETTE.rust} />
    <Path d="M-25-58V0M25-58V0" stroke={PALETTE.gold} strokeWidth={7} />
    <Rect x={-11} y={-38} width={22} height={15} rx={3} fill={PALETTE.cream} />
  </Group>
);

export const Bin = (position) => (
  <Group {...position}>
    <Shape d="M-32-24h64l-7 64h-50z" color={PALETTE.darkGray} />
    <Stroke d="M-14-8l2 34M0-8v34M14-8l-2 34" color={PALETTE.lightGray} />
    <Stroke d="M-35-24h70" color={PALETTE.slate} width={8} />
  </Group>
);

/** The origin is the centre of the base. */
export const Book = ({ color, ...position }) => (
  <Group {...position}>
    <Rect x={-27} y={-15} width={54} height={15} rx={4} fill={color} />
    <Rect x={-19} y={-11} width={46} height={7} fill={PALETTE.cream} />
  </Group>
);
