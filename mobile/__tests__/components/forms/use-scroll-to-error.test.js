import { renderHook } from '@testing-library/react-native';

import { useScrollToError } from '../../../components/forms/use-scroll-to-error';
import { SPACING } from '../../../constants/theme';

const renderSections = (offsetsByField) => {
  const { scrollRef, sectionViews, scrollToError } = renderHook(useScrollToError).result.current;
  const scrollTo = jest.fn();
  scrollRef.current = { scrollTo };
  Object.entries(offsetsByField).forEach(([name, y]) =>
    sectionViews.set(name, { measure: (callback) => callback(0, y) }),
  );
  return { scrollToError, scrollTo };
};

describe('useScrollToError', () => {
  it('scrolls to the topmost section that has an error', async () => {
    const { scrollToError, scrollTo } = renderSections({ name: 0, services: 300, bio: 900 });

    await scrollToError({ bio: 'text_too_long', services: 'required' });

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 300 - SPACING.sm }));
  });

  it('does not scroll for a field without a section', async () => {
    const { scrollToError, scrollTo } = renderSections({ name: 0 });

    await scrollToError({ lat: 'out_of_range' });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
