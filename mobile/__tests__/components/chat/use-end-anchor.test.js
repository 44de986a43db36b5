import { act, renderHook } from '@testing-library/react-native';

import { useEndAnchor } from '../../../components/chat/use-end-anchor';

/** Returns a list of height 400, scrolled to the end of content of height 1000. */
const renderAnchoredList = () => {
  const { listProps } = renderHook(useEndAnchor).result.current;
  const scrollToEnd = jest.fn();
  listProps.ref.current = { getNativeScrollRef: () => ({ scrollToEnd }) };

  const emitScroll = ({ offset, contentHeight = 1000, listHeight = 400 }) => {
    const nativeEvent = {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: listHeight },
    };
    act(() => listProps.onScroll({ nativeEvent }));
  };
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
