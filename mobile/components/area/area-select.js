import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SUB_CITIES, TOWNS } from '../../constants/areas';
import { SPACING } from '../../constants/theme';
import { useAreaName } from '../../hooks/use-area-name';
import Chip from '../ui/chip';
import SelectField from '../ui/select-field';
import Sheet from '../ui/sheet';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

// On Android, localeCompare creates a native collator for each comparison.
const collator = new Intl.Collator();

const AreaGroup = ({ title, areas, selectedName, onSelect }) => {
  const formatAreaName = useAreaName();
  const options = areas
    .map((area) => ({ area, label: formatAreaName(area.name) }))
    .sort((a, b) => collator.compare(a.label, b.label));

  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <WrappingRow style={styles.chips}>
        {options.map(({ area, label }) => (
          <Chip
            key={area.name}
            label={label}
            selected={area.name === selectedName}
            onPress={() => onSelect(area)}
          />
        ))}
      </WrappingRow>
    </View>
  );
};

/** Calls `onSelect` with an entry of AREAS when the user chooses one other than `areaName`. */
const AreaSelect = ({ label, areaName, invalid, onSelect }) => {
  const { t } = useTranslation();
  const formatAreaName = useAreaName();
  const [isOpen, setIsOpen] = useState(false);

  const selectArea = (area) => {
    if (area.name !== areaName) onSelect(area);
    setIsOpen(false);
  };

  return (
    <>
      <SelectField
        label={label}
        value={areaName ? formatAreaName(areaName) : undefined}
        placeholder={t('profile.area.placeholder')}
        invalid={invalid}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('profile.area.listTitle')}>
        <AreaGroup
          title={t('profile.area.addisAbaba')}
          areas={SUB_CITIES}
          selectedName={areaName}
          onSelect={selectArea}
        />
        <AreaGroup
          title={t('profile.area.otherTowns')}
          areas={TOWNS}
          selectedName={areaName}
          onSelect={selectArea}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.sm },
  group: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});

export default AreaSelect;
