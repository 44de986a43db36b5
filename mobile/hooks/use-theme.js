import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS } from '../constants/theme';

/** Overrides the system colour scheme for a subtree, such as a camera screen. */
export const ColorSchemeContext = createContext(null);

export const useTheme = () => {
  const systemScheme = useColorScheme();
  const forcedScheme = useContext(ColorSchemeContext);
  const isDark = (forcedScheme ?? systemScheme) === 'dark';

  return { colors: isDark ? COLORS.dark : COLORS.light, isDark };
};
