import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SUB_CITIES, TOWNS } from '../../constants/areas';
import { useAreaName } from '../../hooks/use-area-name';
import { findArea } from '../../utils/area';
import SelectField from '../ui/select-field';
import SelectSheet from '../ui/select-sheet';

/** Calls `onSelect` with an entry of AREAS when the user chooses one other than `areaName`. */
const AreaSelect = ({ label, areaName, invalid, onSelect }) => {
  const { t } = useTranslation();
  const formatAreaName = useAreaName();
  const [isOpen, setIsOpen] = useState(false);

  const buildOptions = (areas, subtitle) =>
    areas
      .map(({ name }) => ({ value: name, label: formatAreaName(name), subtitle }))
      .sort((a, b) => a.label.localeCompare(b.label));

  const selectName = (name) => {
    if (name !== areaName) onSelect(findArea(name));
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
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('profile.area.listTitle')}
        options={[
          ...buildOptions(SUB_CITIES, t('profile.area.addisAbaba')),
          ...buildOptions(TOWNS),
        ]}
        value={areaName}
        onChange={selectName}
      />
    </>
  );
};

export default AreaSelect;
