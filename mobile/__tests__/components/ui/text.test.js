import { screen } from '@testing-library/react-native';

import Text from '../../../components/ui/text';
import { LARGE_PHONE, mockWindow } from '../../support/mock-window';
import { renderComponent } from '../../support/render-component';

it.each([
  ['Selam', 'Inter_400Regular'],
  ['ሰላም', 'NotoSansEthiopic_400Regular'],
  ['Selam, አልማዝ', 'NotoSansEthiopic_400Regular'],
])('renders %s in %s', async (content, fontFamily) => {
  await renderComponent(<Text>{content}</Text>);

  expect(screen.getByText(content)).toHaveStyle({ fontFamily });
});

it("uses the Ge'ez line height when only a nested child contains Ge'ez", async () => {
  mockWindow(LARGE_PHONE);

  await renderComponent(
    <Text variant="title">
      Wabi <Text>ዋቢ</Text>
    </Text>,
  );

  expect(screen.getByText('Wabi ዋቢ')).toHaveStyle({ fontSize: 26, lineHeight: 38 });
});

it('inherits the size of the parent text', async () => {
  await renderComponent(
    <Text variant="caption">
      Sent to <Text weight="bold">Hanna</Text>
    </Text>,
  );

  expect(screen.getByText('Hanna')).toHaveStyle({ fontSize: 12, fontFamily: 'Inter_700Bold' });
});

it('leaves scaling to the system below maxFontScale', async () => {
  mockWindow(LARGE_PHONE, 1.25);

  await renderComponent(<Text maxFontScale={1.5}>Selam</Text>);

  expect(screen.getByText('Selam')).toHaveProp('allowFontScaling', true);
  expect(screen.getByText('Selam')).toHaveStyle({ fontSize: 16, lineHeight: 23 });
});

it('limits the font size and the line height above maxFontScale', async () => {
  mockWindow(LARGE_PHONE, 2);

  await renderComponent(<Text maxFontScale={1.5}>Selam</Text>);

  expect(screen.getByText('Selam')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Selam')).toHaveStyle({ fontSize: 24, lineHeight: 34.5 });
});
