import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import ConfirmSheet from '../../../components/ui/confirm-sheet';
import MenuSheet from '../../../components/ui/menu-sheet';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const ChatMenu = () => {
  const [openSheet, setOpenSheet] = useState('menu');
  const items = [{ label: 'Block', onPress: () => setOpenSheet('confirmation') }];

  return (
    <>
      <MenuSheet visible={openSheet === 'menu'} items={items} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        visible={openSheet === 'confirmation'}
        title="Block Hanna?"
        confirmLabel="Yes"
      />
    </>
  );
};

it('is replaced by the sheet that an item opens', async () => {
  const { user } = await renderScreen(ChatMenu);

  await user.press(getButton('Block'));

  expect(screen.getByRole('heading', { name: 'Block Hanna?' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Block' })).not.toBeOnTheScreen();
});
