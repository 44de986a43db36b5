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
    <Card onPress={onPress} style={styles.row}>
      <UserAvatar user={family} />
      <View style={styles.labels}>
        <View style={styles.row}>
          <Text variant="heading" style={styles.name}>
            {family.displayName}
          </Text>
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </View>
        <WrappingRow>
          {family.isVerified && <VerifiedBadge />}
          <RatingSummary average={family.ratingAvg} count={family.ratingCount} />
        </WrappingRow>
        <Text variant="secondary">
          {t('posts.detail.householdSize', { count: family.householdSize })}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  labels: { flex: 1, gap: SPACING.xs },
  name: { flex: 1 },
});

export default FamilyCard;
