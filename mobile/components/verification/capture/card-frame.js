import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '../../../constants/theme';
import { useTheme } from '../../../hooks/use-theme';
import { Group, Stroke } from '../../illustrations/parts/primitives';

const RADIUS = RADII.lg;
const CORNER_LENGTH = 44;
const SCRIM_OPACITY = 0.8;
const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;
const CORNER_PATH = `M0 ${CORNER_LENGTH}V${RADIUS}${ARC} ${RADIUS} -${RADIUS}H${CORNER_LENGTH}`;

/** Dims `view` around the centred `frame` and marks the frame's corners. */
const CardFrame = ({ view, frame }) => {
  const { colors } = useTheme();
  const left = (view.width - frame.width) / 2;
  const top = (view.height - frame.height) / 2;
  const right = left + frame.width;
  const bottom = top + frame.height;

  const scrimPath = [
    `M0 0H${view.width}V${view.height}H0z`,
    `M${left} ${top + RADIUS}${ARC} ${RADIUS} -${RADIUS}`,
    `H${right - RADIUS}${ARC} ${RADIUS} ${RADIUS}`,
    `V${bottom - RADIUS}${ARC} -${RADIUS} ${RADIUS}`,
    `H${left + RADIUS}${ARC} -${RADIUS} -${RADIUS}z`,
  ].join('');
  const corners = [
    { x: left, y: top, rotation: 0 },
    { x: right, y: top, rotation: 90 },
    { x: right, y: bottom, rotation: 180 },
    { x: left, y: bottom, rotation: 270 },
  ];

  return (
    <Svg aria-hidden width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
      <Path d={scrimPath} fill={colors.surface} fillOpacity={SCRIM_OPACITY} fillRule="evenodd" />
      {corners.map((position) => (
        <Group key={position.rotation} {...position}>
          <Stroke d={CORNER_PATH} color={colors.primary} width={5} />
        </Group>
      ))}
    </Svg>
  );
};

export default CardFrame;
