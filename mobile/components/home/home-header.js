import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '../../hooks/use-me';
import UserAvatar from '../profile/user-avatar';
import Pressable from '../ui/pressable';
import TabHeader from '../ui/tab-header';

const HomeHeader = ({ title, children }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: me } = useMe();

  const profileButton = (
    <Pressable
      aria-label={t('matching.ownProfile')}
      onPress={() => navigate('ProfileDetail', { userId: me.id })}
      style={styles.profileButton}
    >
      <UserAvatar user={me.profile} size={40} />
    </Pressable>
  );

  return (
    <TabHeader title={title} right={profileButton}>
      {children}
    </TabHeader>
  );
};

const styles = StyleSheet.create({
  profileButton: { alignItems: 'flex-end', justifyContent: 'center' },
});

export default HomeHeader;
