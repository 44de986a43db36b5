import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Group, Stroke } from './primitives';
import { PALETTE } from '../palette';

const TORSO_PATH = 'M-30 62c0-26 12-38 30-38s30 12 30 38z';

const Face = ({ isSmiling = true, areEyesClosed = false }) => (
  <>
    {areEyesClosed ? (
      <Stroke d="M-8.5 3.5q3 3 6 0m5 0q3 3 6 0" color={PALETTE.hair} width={1.5} />
    ) : (
      <>
        <Circle cx={-5} cy={4} r={1.5} fill={PALETTE.hair} />
        <Circle cx={5} cy={4} r={1.5} fill={PALETTE.hair} />
      </>
    )}
    <Stroke
      d={isSmiling ? 'M-4.5 11.5q4.5 4 9 0' : 'M-3.5 13h7'}
      color={PALETTE.hair}
      width={1.5}
    />
  </>
);

export const Woman = ({
  clothing = PALETTE.green,
  skin = PALETTE.skin,
  isSmiling,
  areEyesClosed,
  isHeadTurned = false,
  ...position
}) => (
  <Group {...position}>
    <Path d={TORSO_PATH} fill={clothing} />
    <Path
      d="M-21 2a21 23 0 0 1 42 0c0 12 3 20 7 32-16 14-40 14-56 0 4-12 7-20 7-32z"
      fill={PALETTE.cream}
      stroke={PALETTE.tan}
      strokeWidth={0.6}
    />
    <Path d="M-27 33c16 13 38 13 54 0" fill="none" stroke={PALETTE.red} strokeWidth={3} />
    <Ellipse cy={4} rx={14} ry={17} fill={skin} />
    <Path d="M-14 2c0-20 28-20 28 0-5-6-9-8-14-10-5 2-9 4-14 10z" fill={PALETTE.hair} />
    <Group x={isHeadTurned ? 5 : 0}>
      <Face isSmiling={isSmiling} areEyesClosed={areEyesClosed} />
    </Group>
  </Group>
);

export const Person = ({ clothing = PALETTE.blue, skin = PALETTE.darkSkin, ...position }) => (
  <Group {...position}>
    <Path d={TORSO_PATH} fill={clothing} />
    <Circle cy={-3} r={19} fill={PALETTE.hair} stroke={PALETTE.darkSkin} strokeWidth={0.8} />
    <Rect x={-5} y={14} width={10} height={15} rx={5} fill={skin} />
    <Ellipse cy={5} rx={14} ry={15.5} fill={skin} />
    <Face />
  </Group>
);
