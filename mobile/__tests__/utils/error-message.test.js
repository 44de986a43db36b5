import { i18n } from '../../locales';
import { ApiError } from '../../services/api-error';
import { getErrorMessage, setFieldErrors } from '../../utils/error-message';

const t = i18n.getFixedT('am');

describe('getErrorMessage', () => {
  it('translates a known code', () => {
    const error = new ApiError({ code: 'account_suspended', message: 'Suspended', status: 403 });

    expect(getErrorMessage(error, t)).toBe(t('errors.account_suspended'));
  });

  it("returns the server's message for an unknown code", () => {
    const error = new ApiError({ code: 'added_later', message: 'Update the app', status: 400 });

    expect(getErrorMessage(error, t)).toBe('Update the app');
  });

  it('hides the message of a programming error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'), t)).toBe(t('errors.unknown'));
  });
});

describe('setFieldErrors', () => {
  it.each([
    ['phone_number_in_text', 'errors.phone_number_in_text'],
    ['added_later', 'errors.invalid_input'],
  ])('sets a field with the code %s to the text of %s', (code, expectedKey) => {
    const setError = jest.fn();

    setFieldErrors({ fields: { bio: code } }, setError, t);

    expect(setError.mock.calls).toEqual([
      ['bio', { type: code, message: t(expectedKey) }, { shouldFocus: true }],
    ]);
  });

  it('sets nothing for an error without fields', () => {
    const setError = jest.fn();

    setFieldErrors(new ApiError({ code: 'timeout' }), setError, t);

    expect(setError).not.toHaveBeenCalled();
  });
});
