import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import {
  completeIdentityStep,
  enterIdNumber,
  findIdNumberInput,
  giveConsent,
  ID_NUMBER,
  renderVerification,
  selectBirthDate,
} from '../../support/render-verification';

beforeEach(async () => {
  await renderVerification();
  await giveConsent();
});

it.each(['482173051946', '4821-7305-1946', ' FIN 4821 7305 1946\n'])(
  'groups %j in fours',
  async (text) => {
    await enterIdNumber(text);

    expect(await findIdNumberInput()).toHaveDisplayValue('4821 7305 1946');
  },
);

it('explains a 16-digit number as soon as it is entered', async () => {
  await enterIdNumber('4821730519460382');

  expect(screen.getByRole('alert')).toHaveTextContent(/Turn the card over/);
});

it('shows where the number is on the card', async () => {
  await pressButton('Where do I find it?');

  expect(screen.getByText('Look on the back')).toBeOnTheScreen();
});

it('echoes the date of birth in the other calendar, with the age', async () => {
  await selectBirthDate();

  expect(screen.getByText('1 Megabit 1987 E.C. · 31 years old')).toBeOnTheScreen();
});

it('requires the date of birth', async () => {
  await enterIdNumber(ID_NUMBER);

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose the day, month and year/);
});

it.each([
  ['an incomplete number', '48217305', '1995', /Enter the 12-digit number/],
  ['a 17-year-old', ID_NUMBER, '2009', /You must be 18 or older/],
])('refuses %s', async (_, idNumber, birthYear, expectedMessage) => {
  await enterIdNumber(idNumber);
  await selectBirthDate(birthYear);

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('continues to the card', async () => {
  await completeIdentityStep();

  expect(await screen.findByText('Fit the front in the frame')).toBeOnTheScreen();
});
