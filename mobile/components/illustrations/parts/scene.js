import { Circle, Path } from 'react-native-svg';

import { Stroke } from './primitives';
import { useTheme } from '../../../hooks/use-theme';
import { PALETTE } from '../palette';

/** A tinted backdrop around the origin. With `hasGround`, parts stand on the line y = 62. */
const Scene = ({ tone = 'primary', hasGround = false, children }) => {
  const { colors } = useTheme();
  const tint = colors[`${tone}Tint`];

  return (
    <>
      {hasGround ? (
        <Path d="M-44 62a76 76 0 1 1 88 0z" fill={tint} />
      ) : (
        <Circle r={76} fill={tint} />
      )}
      {children}
      {hasGround && <Stroke d="M-102 64h204" color={PALETTE.green} width={5} />}
    </>
  );
};

export default Scene;
