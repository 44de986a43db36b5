import { parseWholeNumber } from '../../utils/number';

it.each(['4500', '4,500', '4 500', '4\u00a0500', '4.500', ' 4500 '])(
  'parses %j as 4500',
  (text) => {
    expect(parseWholeNumber(text)).toBe(4500);
  },
);

it.each(['', 'birr', '-4500', '4500.50', '4,5', '4000-6000', '1e3'])(
  'returns null for %j',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);
