import { screen } from '@testing-library/react-native';

import IconTile from '../../../components/ui/icon-tile';
import ListRow from '../../../components/ui/list-row';
import { mockWindow, SMALL_PHONE } from '../../support/mock-window';
import { renderComponent } from '../../support/render-component';

it.each([
  [1, 1],
  [1.5, 0],
])('at the font scale %d has %i icons on a small phone', async (fontScale, expectedCount) => {
  mockWindow(SMALL_PHONE, fontScale);

  await renderComponent(<ListRow icon="language" title="Language" />);

  expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(expectedCount);
});
