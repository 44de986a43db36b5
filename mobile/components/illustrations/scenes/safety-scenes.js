import { Circle } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Banknote, Book, Cup, Suitcase } from '../parts/household';
import { CardFront, Shield } from '../parts/identity';
import { Cloud, Sun } from '../parts/landscape';
import { Page, Pencil, Phone } from '../parts/messaging';
import { Person, Woman } from '../parts/people';
import { Group, Shape, Stroke } from '../parts/primitives';
import Scene from '../parts/scene';
import { Badge, Lettering } from '../parts/symbols';

const FirstMeeting = () => (
  <Scene tone="orange" hasGround>
    <Sun y={-46} />
    <Woman x={-62} />
    <Woman x={62} clothing={PALETTE.blue} skin={PALETTE.lightSkin} />
    <Stroke d="M-30 34h60M-16 36l-5 25M16 36l5 25" color={PALETTE.rust} width={5} />
    <Cup x={-14} y={31} scale={0.72} />
    <Cup x={14} y={31} scale={0.72} />
  </Scene>
);

const AgreeTerms = () => (
  <Scene tone="blue">
    <Page x={-8} scale={1.08} rotation={-5}>
      {[-28, -8, 12].map((y) => (
        <Group key={y} y={y}>
          <Stroke d="M-26 0l4 4 8-9" color={PALETTE.green} />
          <Stroke d="M-4 0h28" color={PALETTE.tan} width={5} />
        </Group>
      ))}
      <Stroke d="M-8 38q8-16 8-4t8 0 8 0 10 2" color={PALETTE.blue} width={2.5} />
    </Page>
    <Pencil x={50} y={6} rotation={34} />
  </Scene>
);

const KeepIdAndPhone = () => (
  <Scene tone="violet" hasGround>
    <Woman y={-22} scale={1.35} />
    <CardFront x={-68} y={10} scale={0.2} rotation={-10} />
    <Phone x={62} y={6} scale={0.46} rotation={10}>
      <Shield scale={0.7} />
    </Phone>
    <Stroke d="M-30 44q-18 18-26-4M30 44q18 18 26-4" color={PALETTE.green} width={13} />
    <Stroke d="M-57 35l-1-4M57 35l1-4" color={PALETTE.skin} width={12} />
  </Scene>
);

const NoFees = () => (
  <Scene tone="danger">
    <Banknote x={2} y={-6} scale={0.9} rotation={-16} />
    <Banknote y={6} scale={0.9} rotation={-4} />
    <Stroke d="M-39-39A55 55 0 0 1 39 39 55 55 0 0 1-39-39L39 39" color={PALETTE.red} width={8} />
  </Scene>
);

const WorkAbroad = () => (
  <Scene tone="blue" hasGround>
    <Cloud x={-62} y={-36} scale={0.55} />
    <Group x={34} y={-42} rotation={-20}>
      <Shape d="M8 0L-10-24h-5l7 24-7 24h5zM-22 0l-8-10h-2l3 10-3 10h2z" color={PALETTE.green} />
      <Stroke d="M-24 0h48" color={PALETTE.brightGreen} width={10} />
    </Group>
    <Suitcase x={-14} y={62} />
    <Badge symbol="alert" x={42} y={30} />
  </Scene>
);

const FairTreatment = () => (
  <Scene hasGround>
    <Stroke
      d="M-56-38l-28 62M-56-38l28 62M56-38L28 24M56-38l28 62"
      color={PALETTE.darkGray}
      width={1.5}
    />
    <Woman x={-56} y={-8} scale={0.54} />
    <Person x={56} y={-8} scale={0.54} />
    <Shape d="M-85 25h58q-6 13-29 13t-29-13zM27 25h58q-6 13-29 13T27 25z" color={PALETTE.gold} />
    <Stroke d="M-58-38H58M0-38v96M-18 59h36" color={PALETTE.rust} width={6} />
    <Sun y={-40} scale={0.7} />
  </Scene>
);

const MinimumAge = () => (
  <Scene tone="warning" hasGround>
    <Person x={-38} clothing={PALETTE.gold} skin={PALETTE.skin} />
    <Stroke d="M-53 30q-3 14-2 30M-23 30q3 14 2 30" color={PALETTE.blue} width={5} />
    <Book x={36} y={62} color={PALETTE.blue} />
    <Book x={40} y={47} color={PALETTE.red} />
    <Book x={34} y={32} color={PALETTE.green} />
    <Circle cx={40} cy={-30} r={28} fill={PALETTE.white} stroke={PALETTE.red} strokeWidth={6} />
    <Lettering x={40} y={-30} text="18+" color={PALETTE.hair} />
  </Scene>
);

export const SAFETY_SCENES = {
  firstMeeting: FirstMeeting,
  agreeTerms: AgreeTerms,
  keepIdAndPhone: KeepIdAndPhone,
  noFees: NoFees,
  workAbroad: WorkAbroad,
  fairTreatment: FairTreatment,
  minimumAge: MinimumAge,
};
