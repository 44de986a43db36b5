import { createContext } from 'react';
import { Pressable as NativePressable, StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';

export const InsidePressableContext = createContext(false);

const Pressable = ({ role = 'button', style, ...pressableProps }) => (
  <InsidePressableContext value>
    <NativePressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  </InsidePressableContext>
);

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});

export default Pressable;
