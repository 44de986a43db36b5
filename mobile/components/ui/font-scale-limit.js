import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

// The narrowest window that a bar fits at the default font size.
const MIN_BAR_WIDTH = 280;

export const MaxFontScaleContext = createContext(undefined);

/**
 * Text in `children` follows the system font size only as far as the window's width allows. For
 * bars and other rows that do not scroll, where wrapped text would displace the content.
 */
const FontScaleLimit = ({ children }) => {
  const { width } = useWindowDimensions();

  return (
    <MaxFontScaleContext value={Math.max(1, width / MIN_BAR_WIDTH)}>{children}</MaxFontScaleContext>
  );
};

export default FontScaleLimit;
