import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import FontScaleLimit from '../../ui/font-scale-limit';
import Text from '../../ui/text';

/** The instruction of a capture screen. A screen reader speaks each new one. */
const Prompt = ({ title, message, isError = false, style }) => {
  const isShortWindow = useIsShortWindow();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
  }, [title, message]);

  return (
    <View style={[styles.prompt, style]}>
      <FontScaleLimit>
        <Text
          role="heading"
          variant={isShortWindow ? 'subtitle' : 'title'}
          color={isError ? 'dangerText' : 'text'}
          align="center"
        >
          {title}
        </Text>
        <Text variant={isShortWindow ? 'secondary' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      </FontScaleLimit>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs },
});

export default Prompt;
