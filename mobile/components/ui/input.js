import { useContext, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import Accessory from './accessory';
import { detectScript } from './detect-script';
import FieldMessage from './field-message';
import { getFieldStyle } from './field-style';
import { MaxFontScaleContext } from './font-scale-limit';
import Text from './text';
import { FONT_FAMILIES } from '../../constants/fonts';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';

// The server counts code points; TextInput's maxLength counts UTF-16 units and truncates a paste.
const CharacterCounter = ({ text, limit }) => {
  const codePointCount = [...text].length;

  return (
    <Text
      variant="caption"
      color={codePointCount > limit ? 'dangerText' : 'textTertiary'}
      style={styles.counter}
    >
      {`${codePointCount}/${limit}`}
    </Text>
  );
};

const Input = ({
  label,
  hint,
  error,
  invalid = Boolean(error),
  suffix,
  characterLimit,
  value,
  placeholder,
  multiline = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const { TextInput } = usePlatform().fontScaling;
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? '';
  const fontFamily = FONT_FAMILIES[detectScript(text || placeholder)].regular;

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {label && <Text variant="label">{label}</Text>}
      <View style={[styles.box, getFieldStyle(colors, { isFocused, isInvalid: invalid })]}>
        <TextInput
          aria-label={label}
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          selectionColor={Platform.select({ ios: colors.primary, android: colors.primaryBorder })}
          multiline={multiline}
          maxFontSizeMultiplier={maxFontScale}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: colors.text, fontFamily },
            inputStyle,
          ]}
          {...inputProps}
        />
        <Accessory content={suffix} />
      </View>
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.messageRow}>
          <FieldMessage error={error} hint={hint} />
          {characterLimit && <CharacterCounter text={text} limit={characterLimit} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: 14 },
  input: {
    alignSelf: 'stretch',
    flex: 1,
    fontSize: TYPOGRAPHY.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  multiline: { lineHeight: TYPOGRAPHY.body.lineHeight, minHeight: 116, textAlignVertical: 'top' },
  messageRow: { flexDirection: 'row', gap: SPACING.md },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});

export default Input;
