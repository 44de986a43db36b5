import { act, renderHook } from '@testing-library/react-native';

import { useEndAnchor } from '../../../components/chat/use-end-anchor';

const createScrollEvent = ({ offset, contentHeight = 1000, listHeight = 400 }) => ({
  nativeEvent: {
    contentOffset: { y: offset },
    contentSize: { height: contentHeight },
    layoutMeasurement: { height: listHeight },
  },
});

/** Returns a list of height 400, scrolled to the end of content of height 1000. */
const renderAnchoredList = () => {
  const { listProps } = renderHook(useEndAnchor).result.current;
  const scrollToEnd = jest.fn();
  listProps.ref.current = { getNativeScrollRef: () => ({ scrollToEnd }) };

  const emitScroll = (position) => act(() => listProps.onScroll(createScrollEvent(position)));
  emitScroll({ offset: 600 });
  return { listProps, emitScroll, scrollToEnd };
};

it('follows a new message at the end of the list', () => {
  const { listProps, scrollToEnd } = renderAnchoredList();

  listProps.onContentSizeChange();

  expect(scrollToEnd).toHaveBeenCalled();
});

it('does not follow a new message after the user scrolls up', () => {
  const { listProps, emitScroll, scrollToEnd } = renderAnchoredList();
  emitScroll({ offset: 300 });

  listProps.onContentSizeChange();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

it('returns to the end after the keyboard shrinks the list and hides the safety tip', () => {
  const { listProps, emitScroll, scrollToEnd } = renderAnchoredList();
  emitScroll({ offset: 480, contentHeight: 880, listHeight: 150 });

  listProps.onLayout();

  expect(scrollToEnd).toHaveBeenCalled();
});

it('does not scroll when the keyboard closes during a drag', () => {
  const { listProps, scrollToEnd } = renderAnchoredList();
  listProps.onScrollBeginDrag();

  listProps.onLayout();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

it.each([
  [100, 0],
  [350, 1],
])('after a drag to offset %i follows a new message %i times', (offset, expectedCount) => {
  const { listProps, scrollToEnd } = renderAnchoredList();
  listProps.onScrollBeginDrag();
  act(() => listProps.onScrollEndDrag(createScrollEvent({ offset, listHeight: 650 })));

  listProps.onContentSizeChange();

  expect(scrollToEnd).toHaveBeenCalledTimes(expectedCount);
});
