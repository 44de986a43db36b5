import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getProfileParams } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';
import UserAvatar from '../profile/user-avatar';
import Pressable from '../ui/pressable';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

/** The photo and name of the other user of `connection`, above a line of `children`. */
const ProfileLink = ({ connection, avatarSize, nameProps, style, children }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Pressable
      disabled={!connection.isProfileVisible}
      onPress={() => navigate('ProfileDetail', getProfileParams(connection))}
      style={[styles.link, style]}
    >
      <UserAvatar user={connection.otherUser} size={avatarSize} />
      <View style={styles.labels}>
        <Text weight="semibold" {...nameProps}>
          {formatUserName(connection.otherUser, t)}
        </Text>
        <WrappingRow>{children}</WrappingRow>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
});

export default ProfileLink;
