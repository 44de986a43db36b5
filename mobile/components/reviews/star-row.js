import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STAR_VALUES } from '../../constants/reviews';
import AccessibleView from '../ui/accessible-view';
import Icon from '../ui/icon';

const getIconName = (stars, starValue) => {
  const halfStarCount = Math.round((stars - starValue + 1) * 2);
  if (halfStarCount >= 2) return 'star';
  return halfStarCount === 1 ? 'star-half' : 'star-outline';
};

/** Shows `stars`, which can be an average, to the nearest half star. */
const StarRow = ({ stars, size = 15 }) => {
  const { t } = useTranslation();

  return (
    <AccessibleView role="img" aria-label={t('reviews.starCount', { stars })} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getIconName(stars, starValue)} size={size} color="star" />
      ))}
    </AccessibleView>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});

export default StarRow;
