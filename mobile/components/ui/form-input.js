import { useController } from 'react-hook-form';

import Input from './input';

const FormInput = ({ control, name, rules, formatValue = (text) => text, ...inputProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <Input
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={(text) => onChange(formatValue(text))}
      onBlur={onBlur}
      {...inputProps}
    />
  );
};

export default FormInput;
