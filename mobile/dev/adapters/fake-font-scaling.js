import { StyleSheet, Text, TextInput } from 'react-native';

import { fontScale } from '../preview-options';

const applyFontScale = ({ allowFontScaling = true, maxFontSizeMultiplier, style, ...props }) => {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [style, scaledStyle] };
};

/** react-native-web has no font scale, and ignores the props that control it. */
export const fakeFontScaling = {
  getFontScale: () => fontScale,
  Text: (props) => <Text {...applyFontScale(props)} />,
  TextInput: (props) => <TextInput {...applyFontScale(props)} />,
};
