import { StyleSheet } from 'react-native';

import Pressable from './pressable';
import Text from './text';
import { SIZES } from '../../constants/theme';

const LINK_HEIGHT = 24;

/** An action beside running text. `variant` is that text's variant. */
const TextLink = ({ label, variant, onPress }) => (
  <Pressable hitSlop={(SIZES.touchTarget - LINK_HEIGHT) / 2} onPress={onPress} style={styles.link}>
    <Text variant={variant} color="primaryText" weight="semibold">
      {label}
    </Text>
  </Pressable>
);

const styles = StyleSheet.create({
  link: { flexShrink: 1, justifyContent: 'center', minHeight: LINK_HEIGHT },
});

export default TextLink;
