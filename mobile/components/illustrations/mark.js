import Svg from 'react-native-svg';

import { PALETTE } from './palette';
import { Shield } from './parts/identity';

const Mark = ({ size = 64, inverted = false }) => (
  <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
    {inverted ? <Shield color={PALETTE.white} checkColor={PALETTE.green} /> : <Shield />}
  </Svg>
);

export default Mark;
