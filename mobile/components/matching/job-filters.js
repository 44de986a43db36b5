import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SERVICES } from '../../constants/services';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import Chip from '../ui/chip';
import SelectSheet from '../ui/select-sheet';

const MAX_KM_OPTIONS = [null, 2, 5, 10, 20, 30];

/** The chips scroll in one row, because wrapped they would cover half of a small screen. */
const JobFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const chipLayoutsRef = useRef(new Map());
  const [isDistanceSheetOpen, setIsDistanceSheetOpen] = useState(false);

  const formatMaxKm = (maxKm) =>
    maxKm
      ? t('matching.filters.maxDistance', { distance: formatDistance(maxKm) })
      : t('matching.filters.anyDistance');

  const scrollToChip = (service) => {
    const layout = chipLayoutsRef.current.get(service);
    if (!layout) return;

    const offset = Math.max(0, layout.x + layout.width + SPACING.xxl - windowWidth);
    scrollRef.current.scrollTo({ x: offset, animated: !isMotionReduced });
  };

  const toggleService = (service) => {
    onChange({ ...filters, service: filters.service === service ? null : service });
    scrollToChip(service);
  };

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="location"
          label={formatMaxKm(filters.maxKm)}
          trailingIcon="chevron-down"
          selected={filters.maxKm !== null}
          onPress={() => setIsDistanceSheetOpen(true)}
        />
        {SERVICES.map((service) => (
          <Chip
            key={service}
            service={service}
            label={t(`services.${service}`)}
            selected={filters.service === service}
            onLayout={(event) => chipLayoutsRef.current.set(service, event.nativeEvent.layout)}
            onPress={() => toggleService(service)}
          />
        ))}
      </ScrollView>
      <SelectSheet
        visible={isDistanceSheetOpen}
        title={t('matching.filters.distance')}
        options={MAX_KM_OPTIONS.map((maxKm) => ({ value: maxKm, label: formatMaxKm(maxKm) }))}
        value={filters.maxKm}
        onChange={(maxKm) => onChange({ ...filters, maxKm })}
        onClose={() => setIsDistanceSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The row scrolls to the edges of the screen, past the header's padding.
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

export default JobFilters;
