import { screen } from '@testing-library/react-native';

import AmountRangeField from '../../../components/forms/amount-range-field';
import { renderForm } from '../../support/render-form';

const Field = ({ control }) => <AmountRangeField control={control} minName="min" maxName="max" />;

const enterRange = async (min, max) => {
  const form = await renderForm(Field, { defaultValues: { min: '', max: '' } });
  await form.user.paste(screen.getByLabelText('Lowest'), min);
  await form.user.paste(screen.getByLabelText('Highest'), max);
  return form;
};

describe('AmountRangeField', () => {
  it.each(['4500', '4,500', '4 500', ' 4500 '])('reads "%s" as 4,500', async (text) => {
    const { submitForm } = await enterRange(text, text);

    expect(await submitForm()).toEqual({ min: '4,500', max: '4,500' });
  });

  it.each([
    ['', '5000', 'Enter the lowest and the highest amount.'],
    ['4000', '', 'Enter the lowest and the highest amount.'],
    ['4500.50', '5000', 'Enter whole birr, like 4,500.'],
    ['0', '5000', 'Enter an amount from 1 to 1,000,000 birr.'],
    ['4000', '1000001', 'Enter an amount from 1 to 1,000,000 birr.'],
    ['10000', '9000', 'The lowest amount is above the highest.'],
  ])('refuses "%s" to "%s" with: %s', async (min, max, expected) => {
    const { submitForm } = await enterRange(min, max);

    await submitForm();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('clears the order error when the lowest amount is corrected', async () => {
    const { user, submitForm } = await enterRange('7000', '6000');
    await submitForm();

    await user.paste(screen.getByLabelText('Lowest'), '5000');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
