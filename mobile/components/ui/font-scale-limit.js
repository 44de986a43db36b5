import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/**
 * Text in `children` follows the system font size only as far as the window's width allows. For
 * rows that cannot wrap, such as a number, and for bars, whose height would displace the content.
 * `minWindowWidth` is the narrowest window that `children` fit at the default font size.
 */
const FontScaleLimit = ({ minWindowWidth = 280, children }) => {
  const { width } = useWindowDimensions();
  const maxFontScale = Math.min(Math.max(width / minWindowWidth, 1), MAX_FONT_SCALE);

  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
};

export default FontScaleLimit;
