import { Ellipse, G, Rect } from 'react-native-svg';

import { PALETTE } from '../palette';
import { CoffeePot, Cup, Magnifier } from '../parts/household';
import { CardBack, CardFront, Shield } from '../parts/identity';
import { Bubble, Camera, Phone } from '../parts/messaging';
import { Person, Woman } from '../parts/people';
import { Stroke } from '../parts/primitives';
import Scene from '../parts/scene';
import { Badge, Sparkle } from '../parts/symbols';
import { Clock, Hourglass } from '../parts/time';

const VerificationIntro = () => (
  <Scene>
    <CardFront x={-34} y={4} scale={0.36} rotation={-8} />
    <Phone x={42} rotation={6}>
      <Woman y={-2} scale={0.85} />
    </Phone>
    <Badge symbol="check" x={4} y={48} />
  </Scene>
);

const VerificationPending = () => (
  <Scene tone="warning">
    <CardFront x={-6} y={-6} scale={0.41} rotation={-6} />
    <Hourglass x={52} y={30} rotation={8} />
  </Scene>
);

const VerificationSlow = () => (
  <Scene tone="warning" hasGround>
    <CoffeePot x={-42} y={62} />
    <Cup x={14} y={62} />
    <Hourglass x={64} y={26} scale={1.1} />
  </Scene>
);

const VerificationReview = () => (
  <Scene tone="warning">
    <CardFront x={-18} y={14} scale={0.38} rotation={-6} />
    <Magnifier x={34} y={-16}>
      <Woman y={-10} scale={0.6} />
    </Magnifier>
  </Scene>
);

const Verified = () => (
  <Scene>
    <Shield scale={1.9} />
    <Sparkle x={60} y={-48} scale={1.3} />
    <Sparkle x={-66} y={-30} />
    <Sparkle x={64} y={42} scale={0.7} />
    <Stroke d="M-44-58l-5-7M76-4l8-2" color={PALETTE.red} />
    <Stroke d="M-66 34l-8 5M28-66l3-7" color={PALETTE.brightGreen} />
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
const SelfieRejected = ({ children = <Portrait /> }) => (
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

const IdRecordRejected = () => (
  <Scene tone="danger">
    <CardBack y={4} scale={0.43} rotation={-6} />
    <Badge symbol="question" x={58} y={-42} />
  </Scene>
);

const AttemptLimit = () => (
  <Scene tone="warning">
    <Clock x={-6} />
    <CardFront x={50} y={42} scale={0.22} rotation={8} />
  </Scene>
);

const CameraDenied = () => (
  <Scene tone="warning">
    <Camera y={-4} rotation={-6} />
    <Badge symbol="cross" x={50} y={38} />
  </Scene>
);

const IssuerCode = () => (
  <Scene>
    <Phone x={-22} rotation={-6}>
      <CardFront y={24} scale={0.14} />
    </Phone>
    <Bubble x={30} y={-24} scale={1.4}>
      <Stroke d="M-22 0h44.1" color={PALETTE.white} width={5.5} strokeDasharray="0.1 8.7" />
    </Bubble>
  </Scene>
);

export const VERIFICATION_SCENES = {
  verificationIntro: VerificationIntro,
  verificationPending: VerificationPending,
  verificationSlow: VerificationSlow,
  verificationReview: VerificationReview,
  verified: Verified,
  cardRejected: CardRejected,
  selfieRejected: SelfieRejected,
  selfieTooFar: SelfieTooFar,
  selfieWithTwoFaces: SelfieWithTwoFaces,
  selfieTooDark: SelfieTooDark,
  selfieBlurry: SelfieBlurry,
  selfieBlink: SelfieBlink,
  selfieHeadTurn: SelfieHeadTurn,
  idRecordRejected: IdRecordRejected,
  attemptLimit: AttemptLimit,
  cameraDenied: CameraDenied,
  issuerCode: IssuerCode,
};
