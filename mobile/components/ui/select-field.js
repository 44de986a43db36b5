import { StyleSheet } from 'react-native';

import { getFieldStyle } from './field-style';
import Icon from './icon';
import Pressable from './pressable';
import Text from './text';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const SelectField = ({ label, value, placeholder, invalid, style, ...pressableProps }) => {
  const { colors } = useTheme();

  return (
    <Pressable
      aria-label={label}
      aria-valuetext={value}
      style={[styles.box, getFieldStyle(colors, { isInvalid: invalid }), style]}
      {...pressableProps}
    >
      <Text color={value ? 'text' : 'textTertiary'} style={styles.value}>
        {value || placeholder}
      </Text>
      <Icon name="chevron-down" size={16} color="textTertiary" />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, padding: SPACING.md },
  value: { flexGrow: 1, flexShrink: 1 },
});

export default SelectField;
