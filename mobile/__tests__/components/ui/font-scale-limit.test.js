import { screen } from '@testing-library/react-native';

import FontScaleLimit from '../../../components/ui/font-scale-limit';
import Sheet from '../../../components/ui/sheet';
import Text from '../../../components/ui/text';
import { mockWindow, SMALL_PHONE } from '../../support/mock-window';
import { renderScreen } from '../../support/render-screen';

const renderWithLimit = (element) => renderScreen(() => <FontScaleLimit>{element}</FontScaleLimit>);

it.each([
  [240, 1],
  [350, 1.25],
  [800, 2],
])('limits text in a window of width %i to the scale %d', async (width, expectedScale) => {
  mockWindow({ width, height: 800 });

  await renderWithLimit(<Text>Selam</Text>);

  expect(screen.getByText('Selam')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it('does not limit the content of a nested sheet', async () => {
  mockWindow(SMALL_PHONE);

  await renderWithLimit(
    <Sheet visible>
      <Text>Selam</Text>
    </Sheet>,
  );

  expect(screen.getByText('Selam')).toHaveProp('maxFontSizeMultiplier', 2);
});
