import { useContext } from 'react';

import { MaxFontScaleContext } from './font-scale-limit';
import Icon from './icon';
import { useScaledWindow } from '../../hooks/use-scaled-window';

/** An icon beside a line of text, which grows with that text. */
const InlineIcon = ({ size, ...iconProps }) => {
  const { fontScale } = useScaledWindow();
  const maxFontScale = useContext(MaxFontScaleContext);

  return <Icon size={size * Math.min(fontScale, maxFontScale)} {...iconProps} />;
};

export default InlineIcon;
