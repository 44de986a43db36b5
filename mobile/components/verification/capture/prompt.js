import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import Text from '../../ui/text';

// A camera screen cannot scroll, so larger text would leave no room for the viewfinder.
const MAX_FONT_SCALE = 1.25;

/** The instruction of a capture screen. A screen reader speaks each new one. */
const Prompt = ({ title, message, isError = false, style }) => {
  const isShortWindow = useIsShortWindow();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
  }, [title, message]);

  return (
    <View style={[styles.prompt, style]}>
      <Text
        role="heading"
        variant={isShortWindow ? 'subtitle' : 'title'}
        color={isError ? 'dangerText' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        variant={isShortWindow ? 'secondary' : 'body'}
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs },
});

export default Prompt;
