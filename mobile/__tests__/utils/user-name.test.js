import { i18n } from '../../locales';
import { formatUserName } from '../../utils/user-name';

describe('formatUserName', () => {
  it.each([
    [{ displayName: "Ga'aa" }, "Ga'aa"],
    [{ displayName: null }, 'Deleted user'],
    [null, 'Deleted user'],
  ])('formats %j as %s', (user, expected) => {
    expect(formatUserName(user, i18n.getFixedT('en'))).toBe(expected);
  });
});
