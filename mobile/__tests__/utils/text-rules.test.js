import { i18n } from '../../locales';
import { buildPublicTextRules } from '../../utils/text-rules';

const t = i18n.getFixedT('en');

describe('buildPublicTextRules', () => {
  const { validate } = buildPublicTextRules(t, { maxLength: 500 });

  it.each([
    ['empty optional text', ''],
    ['500 code points', `${'a'.repeat(498)}👍🏾`],
    ['a wage range', 'I ask 9000-10000'],
  ])('accepts %s', (_, text) => {
    expect(validate(text)).toBe(true);
  });

  it('names the limit for text that is too long', () => {
    expect(validate('a'.repeat(501))).toBe('Use 500 letters or fewer.');
  });

  it.each(['Call 0911 23 45 67', '911234567'])('refuses the phone number in "%s"', (text) => {
    expect(validate(text)).toBe(t('errors.phone_number_in_text'));
  });

  it('treats whitespace as missing text', () => {
    const rules = buildPublicTextRules(t, { maxLength: 40, requiredMessage: 'Required' });

    expect(rules.validate('  ')).toBe('Required');
  });
});
