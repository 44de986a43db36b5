import { Ellipse, G, Rect } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Padlock } from '../parts/household';
import { CardBack, CardFront, Shield } from '../parts/identity';
import { Bubble, Phone } from '../parts/messaging';
import { Person, Woman } from '../parts/people';
import { Stroke } from '../parts/primitives';
import Scene from '../parts/scene';
import { Badge } from '../parts/symbols';
import { Calendar } from '../parts/time';

const IdNotFound = () => (
  <Scene tone="danger">
    <CardBack y={4} scale={0.43} rotation={-6} />
    <Badge symbol="question" x={58} y={-42} />
  </Scene>
);

const IdInactive = () => (
  <Scene tone="danger">
    <CardFront x={-6} y={-6} scale={0.41} rotation={-6} />
    <Padlock x={48} y={28} scale={0.68} />
  </Scene>
);

const BirthDateMismatch = () => (
  <Scene tone="danger">
    <Calendar x={14} y={-10} rotation={6}>
      <Stroke
        d="M-27-2h54.2M-27 14h54.2M-27 30h54.2"
        color={PALETTE.tan}
        width={8}
        strokeDasharray="0.1 17.9"
      />
    </Calendar>
    <CardFront x={-38} y={36} scale={0.25} rotation={-8} />
    <Badge symbol="question" x={54} y={38} />
  </Scene>
);

const IssuerPhoneMissing = () => (
  <Scene tone="danger">
    <Phone x={-22} rotation={-6}>
      <CardFront y={24} scale={0.14} />
    </Phone>
    <Bubble x={28} y={-28} scale={1.2} color={PALETTE.darkGray} />
    <Badge symbol="cross" x={58} y={2} />
  </Scene>
);

const IdAlreadyRegistered = () => (
  <Scene tone="danger">
    <Phone x={-38} y={-12} scale={0.82} rotation={-8}>
      <Shield y={-8} scale={0.6} />
    </Phone>
    <Phone x={38} y={-12} scale={0.82} rotation={8}>
      <Stroke d="M-11-19l22 22M11-19l-22 22" color={PALETTE.red} width={7} />
    </Phone>
    <CardFront y={38} scale={0.3} />
  </Scene>
);

const FaceMismatch = () => (
  <Scene tone="danger">
    <CardFront x={-34} y={4} scale={0.36} rotation={-8} />
    <Phone x={42} rotation={6}>
      <Person y={-2} scale={0.85} />
    </Phone>
    <Badge symbol="question" x={4} y={48} />
  </Scene>
);

const CardRejected = () => (
  <Scene tone="danger">
    <CardFront x={-2} y={-2} scale={0.41} rotation={-6} />
    <G opacity={0.5}>
      <CardFront x={2} y={0} scale={0.41} rotation={-4} />
    </G>
    <Badge symbol="alert" x={52} y={44} />
  </Scene>
);

const Portrait = (womanProps) => <Woman y={-2} scale={0.85} isSmiling={false} {...womanProps} />;

/** `children` are drawn on the phone's screen. */
const SelfieRejected = ({ children }) => (
  <Scene tone="danger">
    <Phone scale={1.2} rotation={-6}>
      {children}
    </Phone>
    <Badge symbol="alert" x={46} y={44} />
  </Scene>
);

const SelfieTooFar = () => (
  <SelfieRejected>
    <Ellipse
      rx={21}
      ry={30}
      fill="none"
      stroke={PALETTE.darkGray}
      strokeWidth={2}
      strokeDasharray="5 4"
    />
    <Portrait x={-13} y={26} scale={0.38} />
  </SelfieRejected>
);

const SelfieWithTwoFaces = () => (
  <SelfieRejected>
    <Person x={9} y={-20} scale={0.58} />
    <Portrait x={-7} y={8} scale={0.64} />
  </SelfieRejected>
);

const SelfieTooDark = () => (
  <SelfieRejected>
    <Portrait />
    <Rect x={-27} y={-51} width={54} height={102} rx={7} fill={PALETTE.hair} opacity={0.78} />
  </SelfieRejected>
);

const SelfieBlurry = () => (
  <SelfieRejected>
    <Portrait x={-1.5} />
    <G opacity={0.5}>
      <Portrait x={1.5} y={0} />
    </G>
    <Stroke d="M-39-22v22M-46-16v10M39-22v22M46-16v10" color={PALETTE.darkGray} width={3} />
  </SelfieRejected>
);

const SelfieBlink = () => (
  <SelfieRejected>
    <Portrait areEyesClosed />
  </SelfieRejected>
);

const SelfieHeadTurn = () => (
  <SelfieRejected>
    <Portrait isHeadTurned />
    <Stroke d="M-13-28q13-10 26 0m-1.5-6.5 1.5 6.5-6.5 1" color={PALETTE.green} width={3} />
  </SelfieRejected>
);

const UnknownRejection = () => (
  <SelfieRejected>
    <Portrait />
  </SelfieRejected>
);

export const REJECTION_SCENES = {
  idNotFound: IdNotFound,
  idInactive: IdInactive,
  birthDateMismatch: BirthDateMismatch,
  issuerPhoneMissing: IssuerPhoneMissing,
  idAlreadyRegistered: IdAlreadyRegistered,
  faceMismatch: FaceMismatch,
  cardRejected: CardRejected,
  selfieTooFar: SelfieTooFar,
  selfieWithTwoFaces: SelfieWithTwoFaces,
  selfieTooDark: SelfieTooDark,
  selfieBlurry: SelfieBlurry,
  selfieBlink: SelfieBlink,
  selfieHeadTurn: SelfieHeadTurn,
  unknownRejection: UnknownRejection,
};
