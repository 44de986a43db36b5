import {
  containsPhoneNumber,
  formatPhoneNumber,
  normalizePhoneNumber,
} from '../../utils/phone-number';

it.each([
  ['0911 23 45 67', '+251911234567'],
  ['911234567', '+251911234567'],
  ['251911234567', '+251911234567'],
  ['00251-91-123-4567', '+251911234567'],
  ['+251 (0) 91 123 4567', '+251911234567'],
  ['\u202a+251 91 123 4567\u202c', '+251911234567'],
  ['0712345678', '+251712345678'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

it.each([
  ['empty text', ''],
  ['a short number', '091123456'],
  ['a long number', '09112345678'],
  ['a landline', '0111234567'],
  ['a Kenyan mobile number', '+254712345678'],
])('does not normalize %s', (description, text) => {
  expect(normalizePhoneNumber(text)).toBeNull();
});

it('displays a number in national form', () => {
  expect(formatPhoneNumber('+251911234567')).toBe('091 123 4567');
});

it.each([
  'Call 911234567',
  'በ0911 23 45 67 ይደውሉ',
  '+251-91-123-4567',
  'Bole 03 0911 234 567',
  '0911፡23፡45፡67',
])('finds a number in %j', (text) => {
  expect(containsPhoneNumber(text)).toBe(true);
});

it.each(['9000-10000', '7000 - 10000 birr', '08:00-17:00', '09/11/2027'])(
  'finds no number in %j',
  (text) => {
    expect(containsPhoneNumber(text)).toBe(false);
  },
);
