import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import Sheet, { SheetsHiddenContext } from '../../../components/ui/sheet';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const FilterSheet = () => {
  const [isVisible, setIsVisible] = useState(true);
  return <Sheet title="Filters" visible={isVisible} onClose={() => setIsVisible(false)} />;
};

const queryTitle = () => screen.queryByText('Filters', { includeHiddenElements: true });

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

it('is not rendered while SheetsHiddenContext is true', async () => {
  await renderScreen(() => (
    <SheetsHiddenContext value>
      <FilterSheet />
    </SheetsHiddenContext>
  ));

  expect(queryTitle()).not.toBeOnTheScreen();
});
