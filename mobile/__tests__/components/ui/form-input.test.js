import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import FormInput from '../../../components/ui/form-input';
import { renderComponent } from '../../support/render-component';

const CommentForm = (inputProps) => {
  const { control } = useForm({ defaultValues: { comment: '' }, mode: 'onBlur' });
  return <FormInput control={control} name="comment" label="Comment" {...inputProps} />;
};

it('shows the message of a failed rule', async () => {
  await renderComponent(
    <CommentForm rules={{ minLength: { value: 3, message: 'Write more.' } }} />,
  );

  await userEvent.type(screen.getByLabelText('Comment'), 'a');

  expect(await screen.findByRole('alert', { name: 'Write more.' })).toBeOnTheScreen();
});

it('announces the message of a failed rule', async () => {
  await renderComponent(
    <CommentForm rules={{ minLength: { value: 3, message: 'Write more.' } }} />,
  );

  await userEvent.type(screen.getByLabelText('Comment'), 'a');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Write more.');
});

it('counts characters in code points', async () => {
  await renderComponent(<CommentForm characterLimit={500} />);

  await userEvent.paste(screen.getByLabelText('Comment'), `${'a'.repeat(498)}👍🏾`);

  expect(screen.getByText('500/500')).toBeOnTheScreen();
});

it('keeps pasted text that exceeds characterLimit', async () => {
  await renderComponent(<CommentForm characterLimit={3} />);

  await userEvent.paste(screen.getByLabelText('Comment'), 'Selam');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Selam');
});
