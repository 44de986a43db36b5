import { useController } from 'react-hook-form';

import Input from './input';

const FormInput = ({ control, name, rules, ...inputProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <Input
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
};

export default FormInput;
