import { PALETTE } from '../palette';
import { Magnifier } from '../parts/household';
import { Shield } from '../parts/identity';
import { House, Sun, Tree } from '../parts/landscape';
import { Bubble, Envelope, PaperPlane, Pencil, ReportPage } from '../parts/messaging';
import { Person, Woman } from '../parts/people';
import { Stroke } from '../parts/primitives';
import Scene from '../parts/scene';
import { Badge, Heart, Sparkle, Star } from '../parts/symbols';

const NoPosts = () => (
  <Scene hasGround>
    <Sun x={58} y={-48} />
    <Tree x={-73} y={62} />
    <House x={4} y={62} scale={1.14} />
    <Badge symbol="plus" x={64} y={32} />
  </Scene>
);

const NoMatches = () => (
  <Scene>
    <Magnifier x={-8} y={-8} scale={1.15}>
      <Woman y={-6} scale={0.6} />
    </Magnifier>
    <Sparkle x={60} y={-44} />
    <Sparkle x={-62} y={46} scale={0.7} />
  </Scene>
);

const NoJobs = () => (
  <Scene hasGround>
    <House x={-62} y={62} scale={0.7} roof={PALETTE.rust} />
    <Tree x={78} y={62} scale={0.8} />
    <Magnifier x={6} y={-16}>
      <House y={20} scale={0.52} wall={PALETTE.cream} />
    </Magnifier>
  </Scene>
);

const NoIncomingRequests = () => (
  <Scene>
    <Envelope rotation={-6} />
    <Sparkle x={60} y={-42} />
    <Sparkle x={-68} y={20} scale={0.7} />
  </Scene>
);

const NoSentRequests = () => (
  <Scene hasGround>
    <Stroke d="M-88 46c26 4 40-8 44-30" color={PALETTE.darkGray} width={3} strokeDasharray="2 8" />
    <PaperPlane x={-12} y={-26} rotation={8} />
    <House x={58} y={62} scale={0.72} />
  </Scene>
);

const NoChats = () => (
  <Scene hasGround>
    <Woman x={-46} y={3} scale={0.95} />
    <Person x={46} y={3} scale={0.95} />
    <Bubble x={-16} y={-52} scale={0.8} />
    <Bubble x={38} y={-48} scale={0.58} color={PALETTE.ochre} tail="right" />
  </Scene>
);

const EmptyChat = () => (
  <Scene>
    <Bubble x={-18} y={-22} scale={1.35}>
      <Stroke d="M-18-6h36M-18 6H6" color={PALETTE.white} />
    </Bubble>
    <Bubble x={28} y={24} scale={1.1} color={PALETTE.ochre} tail="right" />
    <Sparkle x={54} y={-42} />
  </Scene>
);

const NoReviews = () => (
  <Scene tone="warning">
    <Bubble y={-4} scale={2}>
      <Star x={-19} y={1} scale={0.55} color={PALETTE.cream} />
      <Star scale={0.8} />
      <Star x={19} y={1} scale={0.55} color={PALETTE.cream} />
    </Bubble>
    <Pencil x={58} y={36} scale={0.75} rotation={40} />
  </Scene>
);

const NoReports = () => (
  <Scene>
    <ReportPage x={-6} rotation={-6} />
    <Shield x={40} y={32} scale={0.9} />
    <Sparkle x={56} y={-42} />
  </Scene>
);

const NoBlockedUsers = () => (
  <Scene hasGround>
    <Person x={-54} y={12} scale={0.8} />
    <Person x={54} y={12} scale={0.8} clothing={PALETTE.rust} skin={PALETTE.lightSkin} />
    <Woman />
    <Heart y={-48} />
  </Scene>
);

export const EMPTY_SCENES = {
  noPosts: NoPosts,
  noMatches: NoMatches,
  noJobs: NoJobs,
  noIncomingRequests: NoIncomingRequests,
  noSentRequests: NoSentRequests,
  noChats: NoChats,
  emptyChat: EmptyChat,
  noReviews: NoReviews,
  noReports: NoReports,
  noBlockedUsers: NoBlockedUsers,
};
