import Svg from 'react-native-svg';

import { useTheme } from '../../../hooks/use-theme';
import { Stroke } from '../../illustrations/parts/primitives';

// Ionicons has no closed eye, so the four symbols are drawn here in one style.
const PATHS = {
  lookAhead: 'M12 2.5a8.5 9.5 0 0 1 0 19 8.5 9.5 0 0 1 0-19M9 10v1m6-1v1m-6 4q3 2.5 6 0',
  closeEyes: 'M2.5 8.5q9.5 10 19 0M5.5 11.3l-2 3m6.2-1-.8 3.5m5.4-3.5.8 3.5m3.4-5.5 2 3',
  openEyes: 'M2 12q10-13 20 0-10 13-20 0M12 9a3 3 0 0 1 0 6 3 3 0 0 1 0-6',
  turnHead: 'M3 18q1-9 17-8m-5-5 5.5 5-5.5 5',
};

const PoseSymbol = ({ poseName, size, color }) => {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Stroke d={PATHS[poseName]} color={colors[color]} width={1.8} />
    </Svg>
  );
};

export default PoseSymbol;
