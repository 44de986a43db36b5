import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/use-theme';
import WovenBorder from '../../illustrations/woven-border';

export const COVER_AVATAR_SIZE = 104;

/** Continues the green header down to the woven border. `children` is the avatar. */
const ProfileCover = ({ children }) => {
  const { colors } = useTheme();

  return (
    <View style={styles.cover}>
      <View style={[styles.band, { backgroundColor: colors.cover }]}>
        <WovenBorder height={14} />
      </View>
      <View style={[styles.ring, { backgroundColor: colors.background }]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margins cancel the padding of Screen.
  cover: {
    alignItems: 'center',
    marginBottom: -SPACING.sm,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.xs,
  },
  band: { height: 48, justifyContent: 'flex-end', position: 'absolute', width: '100%' },
  ring: { borderRadius: RADII.full, padding: SPACING.xs },
});

export default ProfileCover;
