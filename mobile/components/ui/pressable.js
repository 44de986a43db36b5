import { Pressable as NativePressable, StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';

const Pressable = ({ role = 'button', style, ...pressableProps }) => (
  <NativePressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});

export default Pressable;
