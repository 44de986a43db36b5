import { useState } from 'react';

import ListRow from '../ui/list-row';
import SelectSheet from '../ui/select-sheet';

/** Shows the label of the selected option, and opens a SelectSheet. */
const SelectRow = ({ title, options, value, onChange, ...rowProps }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      <SelectSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default SelectRow;
