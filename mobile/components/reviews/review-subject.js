import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatUserName } from '../../utils/user-name';
import UserAvatar from '../profile/user-avatar';
import Text from '../ui/text';

const ReviewSubject = ({ user, caption }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.subject}>
      <UserAvatar user={user} size={72} style={styles.avatar} />
      <Text variant="subtitle" align="center">
        {formatUserName(user, t)}
      </Text>
      <Text color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  subject: { alignItems: 'center' },
  avatar: { marginVertical: SPACING.sm },
});

export default ReviewSubject;
