import { screen } from '@testing-library/react-native';

import RoleScreen from '../../../screens/auth/role-screen';
import { getButton } from '../../support/interactions';
import { getRequestBodies, mockApi } from '../../support/mock-api';
import { renderScreen } from '../../support/render-screen';

const submitRole = async (title) => {
  const { user } = await renderScreen(RoleScreen, { me: null });
  await user.press(screen.getByRole('radio', { name: title }));
  await user.press(getButton(/Continue as/));
};

it('disables Continue until a role is chosen', async () => {
  await renderScreen(RoleScreen, { me: null });

  expect(getButton('Continue')).toBeDisabled();
});

it.each([
  ['helper', /I am looking for work/],
  ['family', /I need help at home/],
])('creates a %s', async (role, title) => {
  await submitRole(title);

  expect(getRequestBodies('post', '/users')).toEqual([{ role, language: 'en' }]);
});

it('keeps the choice when the server is unreachable', async () => {
  mockApi.onPost('/users').networkError();

  await submitRole(/I am looking for work/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/We could not reach Wabi/);
  expect(screen.getByRole('radio', { name: /I am looking for work/ })).toBeChecked();
});
