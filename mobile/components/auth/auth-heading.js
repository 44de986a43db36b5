import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/use-scaled-window';
import IconTile from '../ui/icon-tile';
import Text from '../ui/text';

// In a shorter window, the icon would push the field below it under the keyboard.
const MIN_ICON_WINDOW_HEIGHT = 700;

const AuthHeading = ({ icon, title, message, children }) => {
  const hasRoomForIcon = useScaledWindow().height >= MIN_ICON_WINDOW_HEIGHT;

  return (
    <View style={styles.heading}>
      {icon && hasRoomForIcon && (
        <View style={styles.icon}>
          <IconTile icon={icon} size={60} />
        </View>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message && <Text color="textSecondary">{message}</Text>}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  icon: { marginBottom: SPACING.md },
});

export default AuthHeading;
