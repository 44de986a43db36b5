import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import FieldMessage from './field-message';
import { getFieldStyle } from './field-style';
import Text from './text';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

export const CODE_LENGTH = 6;

/** One transparent TextInput covers the boxes, so that paste and SMS autofill fill all of them. */
const CodeInput = ({ value, onChangeText, onComplete, label, error, ...inputProps }) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  const handleChangeText = (text) => {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;

    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  };

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                getFieldStyle(colors, {
                  isFocused: isFocused && index === activeIndex,
                  isInvalid: Boolean(error),
                }),
                styles.box,
              ]}
            >
              <Text variant="title" weight="semibold">
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete={Platform.select({ android: 'sms-otp', default: 'one-time-code' })}
          inputMode="numeric"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { alignItems: 'center', flex: 1, justifyContent: 'center', minHeight: 62 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {
    color: 'transparent',
    height: '100%',
    opacity: 0.02,
    position: 'absolute',
    width: '100%',
  },
});

export default CodeInput;
