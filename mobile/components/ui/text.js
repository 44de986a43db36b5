import { createContext, useContext } from 'react';

import { detectScript } from './detect-script';
import { MaxFontScaleContext } from './font-scale-limit';
import { FONT_FAMILIES } from '../../constants/fonts';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';

const ETHIOPIC_LINE_HEIGHT_RATIO = 1.45;

const ParentTypographyContext = createContext(TYPOGRAPHY.body);

const getMetrics = ({ fontSize, lineHeight, letterSpacing = 0 }, script) =>
  script === 'ethiopic'
    ? { fontSize, lineHeight: Math.ceil(fontSize * ETHIOPIC_LINE_HEIGHT_RATIO), letterSpacing: 0 }
    : { fontSize, lineHeight, letterSpacing };

const scaleMetrics = ({ fontSize, lineHeight, letterSpacing }, scale) => ({
  fontSize: fontSize * scale,
  lineHeight: lineHeight * scale,
  letterSpacing: letterSpacing * scale,
});

/** Android does not fall back between bundled fonts, so the content selects the family. */
const Text = ({
  variant,
  color,
  weight,
  align,
  allowFontScaling = true,
  maxFontScale = Infinity,
  style,
  children,
  ...textProps
}) => {
  const { colors } = useTheme();
  const { Text: NativeText, getFontScale } = usePlatform().fontScaling;
  const contextMaxFontScale = useContext(MaxFontScaleContext);
  const parentTypography = useContext(ParentTypographyContext);
  const defaults = variant ? TYPOGRAPHY[variant] : parentTypography;
  const typography = {
    ...defaults,
    color: color ?? defaults.color,
    weight: weight ?? defaults.weight,
    maxFontScale: Math.min(maxFontScale, contextMaxFontScale, defaults.maxFontScale ?? Infinity),
  };
  const script = detectScript(children);
  // On Android, maxFontSizeMultiplier does not limit the line height, so the limit is applied here.
  const isLimited = allowFontScaling && getFontScale() > typography.maxFontScale;

  return (
    <ParentTypographyContext value={typography}>
      <NativeText
        allowFontScaling={allowFontScaling && !isLimited}
        maxFontSizeMultiplier={typography.maxFontScale}
        style={[
          scaleMetrics(getMetrics(typography, script), isLimited ? typography.maxFontScale : 1),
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
