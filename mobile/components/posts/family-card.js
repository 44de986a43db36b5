import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import UserAvatar from '../profile/user-avatar';
import Card from '../ui/card';
import Icon from '../ui/icon';
import RatingSummary from '../ui/rating-summary';
import Text from '../ui/text';
import VerifiedBadge from '../ui/verified-badge';
import WrappingRow from '../ui/wrapping-row';

const FamilyCard = ({ family, onPress }) => {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <UserAvatar user={family} />
      <View style={styles.labels}>
        <Text variant="heading">{family.displayName}</Text>
        <WrappingRow>
          {family.isVerified && <VerifiedBadge />}
          <RatingSummary average={family.ratingAvg} count={family.ratingCount} />
        </WrappingRow>
        <Text variant="secondary">
          {t('posts.detail.householdSize', { count: family.householdSize })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  labels: { flex: 1, gap: SPACING.xs },
});

export default FamilyCard;
