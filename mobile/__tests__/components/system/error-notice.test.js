import { screen } from '@testing-library/react-native';

import ErrorNotice from '../../../components/system/error-notice';
import { renderScreen } from '../../support/render-screen';

it('gives the first whole minute after retryAt', async () => {
  const error = { code: 'code_request_limit', retryAt: '2027-01-08T06:11:20Z' };

  await renderScreen(() => <ErrorNotice error={error} />);

  expect(screen.getByRole('alert')).toHaveTextContent(/You can try again: .*09:12/);
});
