import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AccessibleView from './accessible-view';
import Icon from './icon';
import Text from './text';
import { SPACING } from '../../constants/theme';

const RatingSummary = ({ average, count }) => {
  const { t } = useTranslation();
  if (!count) {
    return (
      <View style={styles.row}>
        <Icon name="star-outline" size={14} color="amber" />
        <Text variant="secondary">{t('ui.rating.new')}</Text>
      </View>
    );
  }

  const formattedAverage = average.toFixed(1);

  return (
    <AccessibleView
      role="img"
      aria-label={t('ui.rating.label', { average: formattedAverage, reviewCount: count })}
      style={styles.row}
    >
      <Icon name="star" size={14} color="star" />
      <Text variant="label">{formattedAverage}</Text>
      <Text variant="secondary">{`(${count})`}</Text>
    </AccessibleView>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});

export default RatingSummary;
