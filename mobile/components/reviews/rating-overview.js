import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StarRow from './star-row';
import { SPACING } from '../../constants/theme';
import UserAvatar from '../profile/user-avatar';
import Card from '../ui/card';
import Divider from '../ui/divider';
import IconLabel from '../ui/icon-label';
import Text from '../ui/text';

const RatingOverview = ({ profile }) => {
  const { t } = useTranslation();
  const average = profile.ratingAvg.toFixed(1);

  return (
    <Card>
      <View style={styles.summary}>
        <UserAvatar user={profile} />
        <View style={styles.labels}>
          <Text variant="heading" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="secondary">
            {t('profile.detail.reviewCount', { count: profile.ratingCount })}
          </Text>
        </View>
        <View style={styles.average}>
          <Text variant="display">{average}</Text>
          <StarRow stars={Number(average)} size={13} />
        </View>
      </View>
      <Divider />
      <IconLabel icon="shield-checkmark" color="primaryText" label={t('reviews.list.source')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  average: { alignItems: 'center' },
});

export default RatingOverview;
