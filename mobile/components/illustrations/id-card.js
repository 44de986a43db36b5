import Svg from 'react-native-svg';

import { CardBack, CardFront } from './parts/identity';

const ASPECT_RATIO = 320 / 200;

const IdCard = ({ side = 'front', width = 200 }) => (
  <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="-160 -100 320 200">
    {side === 'front' ? <CardFront /> : <CardBack />}
  </Svg>
);

export default IdCard;
