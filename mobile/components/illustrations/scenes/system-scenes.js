import { PALETTE } from '../palette';
import { Bin, CoffeePot, Cup, Key, Padlock } from '../parts/household';
import { Shield } from '../parts/identity';
import { Cloud, House, Sun, Tree } from '../parts/landscape';
import { Bell, Bubble, Page, Phone, ReportPage } from '../parts/messaging';
import { Shape, Stroke } from '../parts/primitives';
import Scene from '../parts/scene';
import { Badge, Sparkle, Star } from '../parts/symbols';
import { Calendar, Hourglass } from '../parts/time';

const LoadError = () => (
  <Scene tone="danger">
    <Shape d="M-6 12l-14 26h13l-5 22 24-30H0l8-18z" color={PALETTE.gold} />
    <Cloud x={-2} y={-10} scale={1.35} color={PALETTE.gray} />
    <Badge symbol="alert" x={48} y={26} />
  </Scene>
);

const Offline = () => (
  <Scene tone="blue" hasGround>
    <Cloud x={-66} y={-34} scale={0.55} />
    <Tree x={-68} y={62} scale={0.9} />
    <Stroke d="M-20 61L0-22l20 83M-9 16h18l-24 24h30l-34 21" color={PALETTE.darkGray} />
    <Stroke
      d="M-16-42a22 22 0 0 0 0 28M16-42a22 22 0 0 1 0 28M-27-51a37 37 0 0 0 0 46M27-51a37 37 0 0 1 0 46"
      color={PALETTE.gray}
    />
    <Sun y={-28} scale={0.6} />
    <Badge symbol="cross" x={52} y={24} />
  </Scene>
);

const Unavailable = () => (
  <Scene tone="warning" hasGround>
    <Cloud x={66} y={-48} scale={0.5} />
    <Tree x={-72} y={62} scale={0.9} />
    <Stroke d="M0-52V61" color={PALETTE.rust} width={8} />
    <Shape d="M-30-42h60l14 13-14 13h-60z" color={PALETTE.gray} />
    <Stroke d="M-3-35L9-23M9-35L-3-23" color={PALETTE.slate} />
    <Shape d="M32-4h-62L-44 9l14 13h62z" color={PALETTE.green} />
    <Stroke d="M16 9h-36l7-6m-7 6l7 6" color={PALETTE.white} />
  </Scene>
);

const Crash = () => (
  <Scene tone="warning" hasGround>
    <CoffeePot x={-46} y={62} scale={0.95} />
    <Shape d="M52 60q4-8 18-6t24 6z" color={PALETTE.darkSkin} />
    <Cup x={14} y={42} scale={1.5} rotation={86} hasSteam={false} />
    <Badge symbol="alert" x={42} y={-24} />
  </Scene>
);

const Locked = () => (
  <Scene>
    <Phone x={-12} rotation={-6}>
      <Shield y={-6} scale={0.6} />
    </Phone>
    <Padlock x={32} y={26} scale={0.72} />
  </Scene>
);

const NoScreenLock = () => (
  <Scene tone="violet">
    <Phone scale={1.1} rotation={-6}>
      <Stroke
        d="M-15-14h30.2M-15 2h30.2M-15 18h30.2"
        color={PALETTE.darkGray}
        width={7}
        strokeDasharray="0.1 14.9"
      />
      <Stroke d="M-15-14h30L0 2v16" color={PALETTE.green} width={3} />
    </Phone>
    <Badge symbol="plus" x={42} y={40} />
  </Scene>
);

const Suspended = () => (
  <Scene tone="danger" hasGround>
    <House y={62} scale={1.3} roof={PALETTE.darkGray} />
    <Stroke d="M-58 20v41M58 20v41" color={PALETTE.darkGray} width={6} />
    <Shape d="M-72 22H72v16H-72z" color={PALETTE.red} />
    {[-60, -26, 8, 42].map((x) => (
      <Shape key={x} d={`M${x} 37l9-14h9l-9 14z`} color={PALETTE.white} />
    ))}
  </Scene>
);

const SessionExpired = () => (
  <Scene>
    <Key y={-6} scale={1.1} rotation={-32} />
    <Badge symbol="refresh" x={42} y={40} />
  </Scene>
);

const ReviewTooEarly = () => (
  <Scene tone="warning">
    <Calendar x={-4} rotation={-5}>
      <Star y={13} scale={1.6} />
    </Calendar>
    <Badge symbol="clock" x={46} y={40} />
  </Scene>
);

const ReviewNotAllowed = () => (
  <Scene tone="warning">
    <Bubble x={-6} y={-10} scale={1.8} color={PALETTE.darkGray}>
      {[-19, 0, 19].map((x) => (
        <Star key={x} x={x} scale={0.6} color={PALETTE.cream} />
      ))}
    </Bubble>
    <Hourglass x={50} y={32} rotation={8} />
  </Scene>
);

const ReportSent = () => (
  <Scene>
    <Stroke d="M-84-14h28M-72 2h16M-88 18h28" color={PALETTE.gray} />
    <ReportPage rotation={8} />
    <Badge symbol="check" x={40} y={40} />
  </Scene>
);

const Notifications = () => (
  <Scene>
    <Stroke d="M-56-22q-8 14-4 30M-68-30q-12 22-5 44" color={PALETTE.brightGreen} />
    <Bell x={-4} y={4} rotation={-10} />
    <Bubble x={52} y={-40} scale={0.75} />
  </Scene>
);

const DeleteAccount = () => (
  <Scene tone="danger">
    <Page x={6} y={-26} scale={0.62} rotation={14}>
      <Stroke d="M-22-30h44M-22-14h44M-22 2H6" color={PALETTE.tan} width={7} />
    </Page>
    <Bin y={20} />
    <Badge symbol="alert" x={42} y={40} />
  </Scene>
);

const Privacy = () => (
  <Scene hasGround>
    <Tree x={-74} y={62} scale={0.9} />
    <House x={-2} y={62} scale={1.2} roof={PALETTE.green} />
    <Padlock x={52} y={30} scale={0.72} />
    <Sparkle x={56} y={-44} />
  </Scene>
);

export const SYSTEM_SCENES = {
  error: LoadError,
  offline: Offline,
  unavailable: Unavailable,
  crash: Crash,
  locked: Locked,
  noScreenLock: NoScreenLock,
  suspended: Suspended,
  sessionExpired: SessionExpired,
  reviewTooEarly: ReviewTooEarly,
  reviewNotAllowed: ReviewNotAllowed,
  reportSent: ReportSent,
  notifications: Notifications,
  deleteAccount: DeleteAccount,
  privacy: Privacy,
};
