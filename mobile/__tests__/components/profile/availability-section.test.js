import { fireEventAsync, screen } from '@testing-library/react-native';

import { SectionViewsContext } from '../../../components/forms/form-section';
import AvailabilitySection from '../../../components/profile/editor/availability-section';
import { WEEKDAYS } from '../../../utils/weekdays';
import { getButton } from '../../support/interactions';
import { createIntervals } from '../../support/profile-factories';
import { renderForm } from '../../support/render-form';

const EXACT_MONDAY = { day: 1, start: '08:30', end: '16:45' };

const Section = ({ control }) => (
  <SectionViewsContext value={new Map()}>
    <AvailabilitySection control={control} />
  </SectionViewsContext>
);

const renderSection = (availability) => renderForm(Section, { defaultValues: { availability } });

const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const getTab = (name) => screen.getByRole('tab', { name });
const setStartTime = (time) =>
  fireEventAsync(screen.getAllByTestId('time-picker')[0], 'confirm', time);

describe('the availability grid', () => {
  it.each([
    ['Mon–Fri', createIntervals([1, 2, 3, 4, 5], '06:00', '18:00')],
    ['Any time', createIntervals(WEEKDAYS, '00:00', '24:00')],
  ])('applies the preset %s', async (name, expected) => {
    const { user, submitForm } = await renderSection([]);

    await user.press(getButton(name));

    expect(await submitForm()).toEqual({ availability: expected });
  });

  it('joins adjacent cells into one interval', async () => {
    const { user, submitForm } = await renderSection([]);

    await user.press(getCheckbox('Saturday, Evening'));
    await user.press(getCheckbox('Saturday, Night'));

    expect(await submitForm()).toEqual({
      availability: [{ day: 6, start: '18:00', end: '06:00' }],
    });
  });

  it('marks a cell that exact times cover in part', async () => {
    await renderSection([EXACT_MONDAY]);

    expect(getCheckbox('Monday, Morning')).toBePartiallyChecked();
  });

  it('keeps exact times when another cell changes', async () => {
    const { user, submitForm } = await renderSection([EXACT_MONDAY]);

    await user.press(getCheckbox('Tuesday, Morning'));

    expect(await submitForm()).toEqual({
      availability: [EXACT_MONDAY, { day: 2, start: '06:00', end: '12:00' }],
    });
  });

  it('shows the weekly total', async () => {
    await renderSection(createIntervals([1, 2], '08:00', '17:00'));

    expect(screen.getByText('18 hours a week')).toBeOnTheScreen();
  });
});

describe('exact times', () => {
  it('refine what the grid entered, and survive a return to the grid', async () => {
    const { user, submitForm } = await renderSection([]);
    await user.press(getCheckbox('Friday, Morning'));

    await user.press(getTab('Exact times'));
    await setStartTime('07:15');
    await user.press(getTab('Parts of the day'));

    expect(await submitForm()).toEqual({
      availability: [{ day: 5, start: '07:15', end: '12:00' }],
    });
  });

  it('add different hours for another day', async () => {
    const { user, submitForm } = await renderSection([EXACT_MONDAY]);
    await user.press(getTab('Exact times'));

    await user.press(getButton('Add other hours'));
    await user.press(screen.getAllByRole('checkbox', { name: 'Saturday' })[1]);

    expect(await submitForm()).toEqual({
      availability: [EXACT_MONDAY, { day: 6, start: '08:00', end: '17:00' }],
    });
  });

  it('remove one group of hours', async () => {
    const { user, submitForm } = await renderSection([
      EXACT_MONDAY,
      { day: 6, start: '08:00', end: '12:00' },
    ]);
    await user.press(getTab('Exact times'));

    await user.press(screen.getAllByRole('button', { name: 'Remove these hours' })[1]);

    expect(await submitForm()).toEqual({ availability: [EXACT_MONDAY] });
  });
});

describe('the availability rules', () => {
  const fortyNineIntervals = [10, 11, 12, 13, 14, 15, 16].flatMap((hour) =>
    createIntervals(WEEKDAYS, `${hour}:00`, `${hour}:30`),
  );

  it.each([
    ['no interval', [], 'Tap the times when you can work.'],
    [
      'equal times',
      createIntervals([1], '08:00', '08:00'),
      'The start and the end must be different.',
    ],
    ['over 42 intervals', fortyNineIntervals, 'There are too many different times. Remove some.'],
  ])('refuse %s', async (_, availability, expected) => {
    const { submitForm } = await renderSection(availability);

    await submitForm();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
