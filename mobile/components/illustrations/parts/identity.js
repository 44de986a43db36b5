import { Path, Rect } from 'react-native-svg';

import { Woman } from './people';
import { Group, Stroke } from './primitives';
import { Lettering } from './symbols';
import { PALETTE } from '../palette';

// Printed on the card in Latin letters, whatever the holder's language.
const SAMPLE_ID_NUMBER = 'FIN 0000 0000 0000';

/** The Wabi mark, 64 units square. */
export const Shield = ({ color = PALETTE.green, checkColor = PALETTE.white, ...position }) => (
  <Group {...position}>
    <Group x={-32} y={-32}>
      <Path
        d="M29.5 5.9a4 4 0 0 1 5 0l21 16.6a4 4 0 0 1 1.5 3.1V36c0 12-11 20.5-25 24.5C18 56.5 7 48 7 36V25.6a4 4 0 0 1 1.5-3.1z"
        fill={color}
      />
      <Stroke d="M21 34.5l8 8 14.5-15.5" color={checkColor} width={6} />
    </Group>
  </Group>
);

/** 320 by 200 units; children are positioned from the top left corner. */
const BlankCard = ({ children, ...position }) => (
  <Group {...position}>
    <Group x={-160} y={-100}>
      <Rect
        x={1.5}
        y={1.5}
        width={317}
        height={197}
        rx={13}
        fill={PALETTE.paper}
        stroke={PALETTE.paperHeader}
        strokeWidth={3}
      />
      <Path d="M0 14A14 14 0 0 1 14 0h292a14 14 0 0 1 14 14v26H0z" fill={PALETTE.paperHeader} />
      {children}
    </Group>
  </Group>
);

export const CardFront = (position) => (
  <BlankCard {...position}>
    <Stroke d="M23 20h120" color={PALETTE.paperTitle} width={10} />
    <Rect x={18} y={58} width={96} height={120} rx={8} fill={PALETTE.lightGray} />
    <Woman x={66} y={100.5} scale={1.25} />
    <Stroke d="M139 71h130M139 97h90M139 123h110" color={PALETTE.gray} width={10} />
    <Rect x={134} y={152} width={164} height={18} rx={4} fill={PALETTE.darkGray} />
  </BlankCard>
);

export const CardBack = (position) => (
  <BlankCard {...position}>
    <Stroke d="M25 64h140M25 88h100M25 112h120" color={PALETTE.gray} width={10} />
    <Stroke
      d="M232 57h20v20h-20zM276 57h20v20h-20zM232 101h20v20h-20zM264 57v8m0 12v12h-12m-20 0h8m36 0h20v12m-32 0h12v10m-12 2v8m22 0h10v-8"
      color={PALETTE.darkGray}
      width={5}
    />
    <Rect
      x={18}
      y={138}
      width={284}
      height={46}
      rx={10}
      fill={PALETTE.cream}
      stroke={PALETTE.gold}
      strokeWidth={5}
    />
    <Lettering x={160} y={161} text={SAMPLE_ID_NUMBER} color={PALETTE.darkGreen} />
  </BlankCard>
);
