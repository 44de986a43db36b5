import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { formatNumberRange } from '../../../utils/number';
import Card from '../../ui/card';
import Divider from '../../ui/divider';
import Icon from '../../ui/icon';
import Text from '../../ui/text';

// Above this scale, three columns break words on a 320-point screen.
const MAX_FONT_SCALE = 1.2;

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

const Statistic = ({ hasStar, value, label }) => (
  <View accessible style={styles.statistic}>
    <View style={styles.valueRow}>
      {hasStar && <Icon name="star" size={16} color="star" />}
      <Text
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
    <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {label}
    </Text>
  </View>
);

const ProfileStatistics = ({ profile }) => {
  const { t } = useTranslation();
  const buildRoleStatistics =
    profile.role === 'helper' ? buildHelperStatistics : buildFamilyStatistics;
  const statistics = [buildRatingStatistic(profile, t), ...buildRoleStatistics(profile, t)];

  return (
    <Card style={styles.card}>
      {statistics.map((statistic, index) => (
        <Fragment key={statistic.label}>
          {index > 0 && <Divider vertical />}
          <Statistic {...statistic} />
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  statistic: { flexGrow: 1, flexShrink: 1, minWidth: '24%' },
  valueRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
  },
  value: { flexShrink: 1 },
});

export default ProfileStatistics;
