import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import ServiceIcon from './service-icon';
import Text from './text';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const Pill = ({ label, tone = 'neutral', icon, service, style }) => {
  const { colors } = useTheme();
  const foreground = `${tone}Text`;

  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      {service && <ServiceIcon service={service} size={15} color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: RADII.lg,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
});

export default Pill;
