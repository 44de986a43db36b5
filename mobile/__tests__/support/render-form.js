import { useForm } from 'react-hook-form';

import { getButton } from './interactions';
import { renderScreen } from './render-screen';
import Button from '../../components/ui/button';

/** Renders `Field` in a form. `submitForm` resolves to the values, or to undefined if invalid. */
export const renderForm = async (Field, { defaultValues, ...screenOptions }) => {
  const onSubmit = jest.fn();
  const Form = () => {
    const { control, handleSubmit } = useForm({ defaultValues });
    return (
      <>
        <Field control={control} />
        <Button label="Submit" onPress={() => handleSubmit(onSubmit)()} />
      </>
    );
  };
  const { user, platform } = await renderScreen(Form, screenOptions);

  const submitForm = async () => {
    await user.press(getButton('Submit'));
    return onSubmit.mock.lastCall?.[0];
  };
  return { user, platform, submitForm };
};
