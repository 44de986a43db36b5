import Svg from 'react-native-svg';

import { EMPTY_SCENES } from './scenes/empty-scenes';
import { REJECTION_SCENES } from './scenes/rejection-scenes';
import { SAFETY_SCENES } from './scenes/safety-scenes';
import { SYSTEM_SCENES } from './scenes/system-scenes';
import { VERIFICATION_SCENES } from './scenes/verification-scenes';

export const SCENES = {
  ...EMPTY_SCENES,
  ...REJECTION_SCENES,
  ...SAFETY_SCENES,
  ...SYSTEM_SCENES,
  ...VERIFICATION_SCENES,
};
const ASPECT_RATIO = 220 / 160;

const Illustration = ({ name, width = 220 }) => {
  const NamedScene = SCENES[name];

  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="-110 -80 220 160">
      <NamedScene />
    </Svg>
  );
};

export default Illustration;
