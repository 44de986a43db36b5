import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import Sheet, { SheetsHiddenContext } from '../../../components/ui/sheet';
import { navigationRef } from '../../../navigation/navigation-ref';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const FilterSheet = () => {
  const [isVisible, setIsVisible] = useState(true);
  return <Sheet title="Filters" visible={isVisible} onClose={() => setIsVisible(false)} />;
};

const queryTitle = () => screen.queryByText('Filters', { includeHiddenElements: true });

const dragTitle = (distance) => {
  fireEvent(queryTitle(), 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(queryTitle(), 'responderRelease', { nativeEvent: { pageY: 300 + distance } });
};

it('unmounts after Close is pressed', async () => {
  const { user } = await renderScreen(FilterSheet);

  await user.press(getButton('Close'));

  await waitFor(() => expect(queryTitle()).not.toBeOnTheScreen());
});

it("closes on the platform's back action", async () => {
  await renderScreen(FilterSheet);

  fireEvent(queryTitle(), Platform.select({ android: 'requestClose', ios: 'accessibilityEscape' }));

  expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen();
});

it('closes after a long downward drag', async () => {
  await renderScreen(FilterSheet);

  dragTitle(100);

  expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen();
});

it.each([20, -100])('stays open after a drag of %d points', async (distance) => {
  await renderScreen(FilterSheet);

  dragTitle(distance);

  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});

it('is not rendered above another screen', async () => {
  await renderScreen(FilterSheet);

  await act(async () => navigationRef.navigate('Chat'));

  expect(queryTitle()).not.toBeOnTheScreen();
});

it('is not rendered while SheetsHiddenContext is true', async () => {
  await renderScreen(() => (
    <SheetsHiddenContext value>
      <FilterSheet />
    </SheetsHiddenContext>
  ));

  expect(queryTitle()).not.toBeOnTheScreen();
});
