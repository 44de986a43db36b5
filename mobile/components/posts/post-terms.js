import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAreaName } from '../../hooks/use-area-name';
import { useFormatters } from '../../hooks/use-formatters';
import IconLabel from '../ui/icon-label';

/** When and where the work is. `distanceKm` is undefined for one's own post. */
const PostTerms = ({ post, distanceKm }) => {
  const { t } = useTranslation();
  const { formatDistance, formatSchedule } = useFormatters();
  const formatAreaName = useAreaName();
  const locationParts = [
    formatAreaName(post.areaName),
    distanceKm !== undefined && formatDistance(distanceKm),
    post.liveIn ? t('profile.liveIn.yes') : t('profile.liveIn.no'),
  ];

  return (
    <View style={styles.terms}>
      <IconLabel icon="time-outline" label={formatSchedule(post.schedule)} />
      <IconLabel icon="location-outline" label={locationParts.filter(Boolean).join(' · ')} />
    </View>
  );
};

const styles = StyleSheet.create({
  terms: { gap: SPACING.xs },
});

export default PostTerms;
