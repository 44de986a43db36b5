import { useState } from 'react';

import SelectField from '../ui/select-field';
import SelectSheet from '../ui/select-sheet';

const DatePartSelect = ({ label, options, value, onChange, invalid, style }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        placeholder={label}
        value={options.find((option) => option.value === value)?.label ?? value?.toString()}
        invalid={invalid}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default DatePartSelect;
