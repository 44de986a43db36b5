import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import DateField from '../../../components/date/date-field';
import { addToDate, getToday } from '../../../utils/calendar';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const renderDateField = async (initialValue, language = 'en') => {
  const onChange = jest.fn();
  const Form = () => {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return (
      <DateField
        label="Date of birth"
        value={value}
        onChange={onChange}
        minDate="1994-01-01"
        maxDate="2005-01-01"
        showsAge
      />
    );
  };
  const { user } = await renderScreen(Form, { language });

  const selectPart = async (partLabel, optionLabel) => {
    await user.press(getButton(partLabel));
    await user.press(screen.getByRole('radio', { name: optionLabel }));
  };
  return { user, onChange, selectPart };
};

it('reports a Gregorian date unshifted once all its parts are chosen', async () => {
  const { onChange, selectPart } = await renderDateField(null);

  await selectPart('Day', '10');
  await selectPart('Month', 'March');
  await selectPart('Year', '1995');

  expect(onChange.mock.calls).toEqual([[null], [null], ['1995-03-10']]);
});

it('reports an Ethiopian date as its Gregorian equivalent', async () => {
  const { onChange, selectPart } = await renderDateField(null, 'am');

  await selectPart('ቀን', '8');
  await selectPart('ወር', 'ሰኔ');
  await selectPart('ዓመት', '1996');

  expect(onChange).toHaveBeenLastCalledWith('2004-06-15');
});

it('echoes the date in the other calendar', async () => {
  await renderDateField('2004-06-15');

  expect(screen.getByText(/^8 Sene 1996 E\.C\./)).toBeOnTheScreen();
});

it('shows the age', async () => {
  await renderDateField(addToDate(getToday(), { years: -25 }));

  expect(screen.getByText(/25 years old$/)).toBeOnTheScreen();
});

it('keeps the date when the calendar is switched', async () => {
  const { user, onChange } = await renderDateField('2004-06-15');

  await user.press(screen.getByRole('tab', { name: 'Ethiopian' }));

  expect(getButton('Month')).toHaveAccessibilityValue({ text: 'Sene' });
  expect(onChange).not.toHaveBeenCalled();
});

it('clears a day that the chosen month does not have', async () => {
  const { onChange, selectPart } = await renderDateField('1995-03-31');

  await selectPart('Month', 'February');
  await selectPart('Day', '28');

  expect(onChange.mock.calls).toEqual([[null], ['1995-02-28']]);
});
