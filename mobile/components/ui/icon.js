import { Ionicons } from '@react-native-vector-icons/ionicons';

import { useTheme } from '../../hooks/use-theme';

const Icon = ({ name, size = 20, color = 'text', ...textProps }) => {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} {...textProps} />;
};

export default Icon;
