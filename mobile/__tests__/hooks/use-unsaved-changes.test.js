import Button from '../../components/ui/button';
import ConfirmSheet from '../../components/ui/confirm-sheet';
import { useUnsavedChanges } from '../../hooks/use-unsaved-changes';
import { getButton } from '../support/interactions';
import { getCurrentRoute, renderScreen } from '../support/render-screen';

const FormScreen = ({ navigation, route }) => {
  const { sheetProps, allowLeaving } = useUnsavedChanges(route.params.isDirty);

  const saveForm = () => {
    allowLeaving();
    navigation.goBack();
  };

  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={saveForm} />
      <ConfirmSheet {...sheetProps} />
    </>
  );
};

it.each([
  ['leaves an unchanged form', false, ['Back'], 'Previous'],
  ['stays on a changed form', true, ['Back'], 'Subject'],
  ['stays when the user keeps editing', true, ['Back', 'Keep editing'], 'Subject'],
  ['asks again on the next attempt', true, ['Back', 'Keep editing', 'Back'], 'Subject'],
  ['leaves after the confirmation', true, ['Back', 'Leave'], 'Previous'],
  ['leaves after a save', true, ['Save'], 'Previous'],
])('%s', async (_title, isDirty, buttonNames, expectedRouteName) => {
  const { user } = await renderScreen(FormScreen, { params: { isDirty } });

  for (const name of buttonNames) {
    await user.press(getButton(name));
  }

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
