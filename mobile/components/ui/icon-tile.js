import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import ServiceIcon from './service-icon';
import { SERVICE_TONES } from '../../constants/services';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const IconTile = ({ icon, service, tone = SERVICE_TONES[service] ?? 'primary', size = 40 }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`], height: size, width: size }]}
    >
      {service ? (
        <ServiceIcon service={service} size={size * 0.55} />
      ) : (
        <Icon name={icon} size={size * 0.5} color={`${tone}Text`} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: RADII.md, justifyContent: 'center' },
});

export default IconTile;
