import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/use-theme';
import { formatNumberRange } from '../../../utils/number';
import Card from '../../ui/card';
import Icon from '../../ui/icon';
import Text from '../../ui/text';

const buildRatingStatistic = ({ ratingAvg, ratingCount }, t) =>
  ratingCount > 0
    ? {
        hasStar: true,
        value: ratingAvg.toFixed(1),
        label: t('profile.detail.reviewCount', { count: ratingCount }),
      }
    : { value: t('ui.rating.new'), label: t('profile.detail.noReviews') };

const buildHelperStatistics = ({ experienceYears, wageMin, wageMax }, t) => [
  {
    value: t('profile.detail.yearCount', { count: experienceYears }),
    label: t('profile.detail.experience'),
  },
  { value: formatNumberRange(wageMin, wageMax), label: t('profile.detail.wageUnit') },
];

const buildFamilyStatistics = ({ householdSize, openPosts }, t) => [
  {
    value: t('profile.detail.personCount', { count: householdSize }),
    label: t('profile.detail.household'),
  },
  {
    value: openPosts.length,
    label: t('profile.detail.openPostCount', { count: openPosts.length }),
  },
];

const Statistic = ({ hasStar, value, label }) => {
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.statistic, { backgroundColor: colors.surface }]}>
      <View style={styles.valueRow}>
        {hasStar && <Icon name="star" size={16} color="star" />}
        <Text weight="semibold">{value}</Text>
      </View>
      <Text variant="caption">{label}</Text>
    </View>
  );
};

const ProfileStatistics = ({ profile }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const buildRoleStatistics =
    profile.role === 'helper' ? buildHelperStatistics : buildFamilyStatistics;
  const statistics = [buildRatingStatistic(profile, t), ...buildRoleStatistics(profile, t)];

  return (
    <Card style={styles.card}>
      <View style={[styles.grid, { backgroundColor: colors.border }]}>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2, paddingVertical: SPACING.sm },
  // A statistic that does not fit moves to the next row whole. The gaps draw the dividers.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1 },
  statistic: {
    alignItems: 'center',
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  valueRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});

export default ProfileStatistics;
