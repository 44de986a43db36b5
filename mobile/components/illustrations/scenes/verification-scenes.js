import { PALETTE } from '../palette';
import { CoffeePot, Cup, Magnifier, Padlock } from '../parts/household';
import { CardFront, Shield } from '../parts/identity';
import { Bubble, Camera, Phone } from '../parts/messaging';
import { Woman } from '../parts/people';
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

const AttemptLimit = () => (
  <Scene tone="warning">
    <Clock x={-6} />
    <CardFront x={50} y={42} scale={0.22} rotation={8} />
  </Scene>
);

const CameraDenied = () => (
  <Scene tone="warning">
    <Camera y={-4} rotation={-6} />
    <Padlock x={48} y={32} scale={0.62} />
  </Scene>
);

const CameraFailed = () => (
  <Scene tone="danger">
    <Camera y={-4} rotation={8} />
    <Badge symbol="refresh" x={48} y={40} />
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
  attemptLimit: AttemptLimit,
  cameraDenied: CameraDenied,
  cameraFailed: CameraFailed,
  issuerCode: IssuerCode,
};
