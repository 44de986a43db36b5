import { i18n } from '../../locales';
import { formatPostTitle } from '../../utils/post-title';

describe('formatPostTitle', () => {
  it.each([
    [['cooking'], 'Cooking'],
    [['other'], 'Other housework'],
    [['cooking', 'childcare'], 'Cooking and child care'],
    [['cooking', 'childcare', 'laundry'], 'Cooking +2'],
  ])('names %j "%s"', (services, expected) => {
    expect(formatPostTitle({ services }, i18n.getFixedT('en'))).toBe(expected);
  });

  it('abbreviates two services whose names are too long', () => {
    const post = { services: ['cooking', 'childcare'] };

    expect(formatPostTitle(post, i18n.getFixedT('om'))).toBe('Nyaata bilcheessuu +1');
  });
});
