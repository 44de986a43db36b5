import { createContext, useContext } from 'react';

import { detectScript } from './detect-script';
import { MaxFontScaleContext } from './font-scale-limit';
import { FONT_FAMILIES } from '../../constants/fonts';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';

const ETHIOPIC_LINE_HEIGHT_RATIO = 1.45;
// Above these scales, a long Afaan Oromoo word is wider than a small screen.
const MAX_FONT_SCALES = { display: 1.15, title: 1.3, subtitle: 1.5, heading: 1.7 };

const ParentTypographyContext = createContext(TYPOGRAPHY.body);

const getMetrics = ({ fontSize, lineHeight, letterSpacing }, script) =>
  script === 'ethiopic'
    ? { fontSize, lineHeight: Math.ceil(fontSize * ETHIOPIC_LINE_HEIGHT_RATIO) }
    : { fontSize, lineHeight, letterSpacing };

/** Android does not fall back between bundled fonts, so the content selects the family. */
const Text = ({ variant, color, weight, align, style, children, ...textProps }) => {
  const { colors } = useTheme();
  const { Text: NativeText } = usePlatform().fontScaling;
  const maxFontScale = useContext(MaxFontScaleContext);
  const parentTypography = useContext(ParentTypographyContext);
  const defaults = variant ? TYPOGRAPHY[variant] : parentTypography;
  const typography = {
    ...defaults,
    color: color ?? defaults.color,
    weight: weight ?? defaults.weight,
  };
  const script = detectScript(children);

  return (
    <ParentTypographyContext value={typography}>
      <NativeText
        maxFontSizeMultiplier={maxFontScale ?? MAX_FONT_SCALES[variant]}
        style={[
          getMetrics(typography, script),
          {
            color: colors[typography.color],
            fontFamily: FONT_FAMILIES[script][typography.weight],
            textAlign: align,
          },
          style,
        ]}
        {...textProps}
      >
        {children}
      </NativeText>
    </ParentTypographyContext>
  );
};

export default Text;
