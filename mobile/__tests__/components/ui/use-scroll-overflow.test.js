import { act, renderHook } from '@testing-library/react-native';

import { useScrollOverflow } from '../../../components/ui/use-scroll-overflow';

it.each([
  { contentHeight: 500, offset: 0, expected: { overflowsTop: false, overflowsBottom: false } },
  { contentHeight: 800, offset: 0, expected: { overflowsTop: false, overflowsBottom: true } },
  { contentHeight: 800, offset: 150, expected: { overflowsTop: true, overflowsBottom: true } },
  { contentHeight: 800, offset: 300, expected: { overflowsTop: true, overflowsBottom: false } },
])(
  'reports the clipped edges of $contentHeight points in a viewport of 500 at offset $offset',
  ({ contentHeight, offset, expected }) => {
    const { result } = renderHook(() => useScrollOverflow());
    const { onLayout, onContentSizeChange, onScroll } = result.current.scrollProps;

    act(() => {
      onLayout({ nativeEvent: { layout: { height: 500 } } });
      onContentSizeChange(320, contentHeight);
      onScroll({ nativeEvent: { contentOffset: { y: offset } } });
    });

    expect(result.current).toMatchObject(expected);
  },
);
