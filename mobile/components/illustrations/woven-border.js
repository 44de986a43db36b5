import { useWindowDimensions } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Group } from './parts/primitives';

const MOTIF_WIDTH = 32;
const MOTIF_HEIGHT = 16;

const WovenBorder = ({ height = MOTIF_HEIGHT }) => {
  const { width: windowWidth } = useWindowDimensions();
  const scale = height / MOTIF_HEIGHT;
  const motifCount = Math.ceil(windowWidth / (MOTIF_WIDTH * scale));

  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} fill={PALETTE.darkGreen} />
      {Array.from({ length: motifCount }, (_, index) => (
        <Group key={index} x={index * MOTIF_WIDTH * scale} scale={scale}>
          <Path d="M8 2l6 6-6 6-6-6zM8 5.5L5.5 8 8 10.5 10.5 8z" fill={PALETTE.gold} />
          <Path d="M24 2l6 6-6 6-6-6z" fill={PALETTE.cream} />
          <Path d="M24 5l3 3-3 3-3-3z" fill={PALETTE.red} />
        </Group>
      ))}
    </Svg>
  );
};

export default WovenBorder;
