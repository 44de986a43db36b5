import { createContext, use } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import { fontScale } from '../preview-options';

// As on a phone, nested text inherits `maxFontSizeMultiplier`.
const MaxScaleContext = createContext(Infinity);

const scaleStyle = (style, scale) => {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
};

const ScaledText = ({ allowFontScaling = true, maxFontSizeMultiplier, style, ...textProps }) => {
  const maxScale = maxFontSizeMultiplier ?? use(MaxScaleContext);
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;

  return (
    <MaxScaleContext value={maxScale}>
      <Text style={scaleStyle(style, scale)} {...textProps} />
    </MaxScaleContext>
  );
};

const ScaledTextInput = ({ maxFontSizeMultiplier = Infinity, style, ...inputProps }) => (
  <TextInput
    style={scaleStyle(style, Math.min(fontScale, maxFontSizeMultiplier))}
    {...inputProps}
  />
);

export const fakeFontScaling = {
  getFontScale: () => fontScale,
  Text: ScaledText,
  TextInput: ScaledTextInput,
};
