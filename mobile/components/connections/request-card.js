import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ConnectionMenu from './connection-menu';
import ConnectionPost from './connection-post';
import ProfileLink from './profile-link';
import RequestActions from './request-actions';
import { SPACING } from '../../constants/theme';
import { countRemainingDays } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';
import Card from '../ui/card';
import FontScaleLimit from '../ui/font-scale-limit';
import RatingSummary from '../ui/rating-summary';
import Text from '../ui/text';
import VerifiedBadge from '../ui/verified-badge';

const URGENT_DAY_COUNT = 3;

const RequestCard = ({ connection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherUser } = connection;
  const count = countRemainingDays(connection);
  const isUrgent = count <= URGENT_DAY_COUNT;

  const openChat = () => {
    navigation.setParams({ view: 'active' });
    navigation.navigate('Chat', { connectionId: connection.id });
  };

  return (
    <Card style={styles.card}>
      <FontScaleLimit>
        <ProfileLink
          connection={connection}
          avatarSize={52}
          nameProps={{ variant: 'heading', style: styles.name }}
        >
          {otherUser.isVerified && <VerifiedBadge />}
          <RatingSummary average={otherUser.ratingAvg} count={otherUser.ratingCount} />
        </ProfileLink>
      </FontScaleLimit>
      <ConnectionMenu connection={connection} color="textTertiary" style={styles.menu} />
      <ConnectionPost connection={connection} />
      <RequestActions
        connection={connection}
        name={formatUserName(otherUser, t)}
        onAccepted={openChat}
      />
      <Text
        variant="caption"
        align="center"
        color={isUrgent ? 'warningText' : 'textTertiary'}
        weight={isUrgent ? 'semibold' : 'regular'}
      >
        {connection.isRequester
          ? t('connections.request.daysLeft', { count })
          : t('connections.request.answerWithin', { count })}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  name: { marginRight: SPACING.xxl },
  menu: { position: 'absolute', right: 0, top: SPACING.xs },
});

export default RequestCard;
