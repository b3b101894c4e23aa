import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { Button, Header } from '../components';
import { useDiscardConfirmation } from './useDiscardConfirmation';

function EditorScreen({ route }) {
  const leaveScreen = useDiscardConfirmation(route.params.isDirty);
  return (
    <>
      <Header />
      <Button label="Save" onPress={() => leaveScreen()} />
    </>
  );
}

test.each([
  ['leaves an unchanged form without a question', false, ['Back'], 'Previous'],
  ['stays when the user keeps editing', true, ['Back', 'Keep editing'], 'Current'],
  ['leaves when the user discards the changes', true, ['Back', 'Discard changes'], 'Previous'],
  ['leaves after a save without a question', true, ['Save'], 'Previous'],
])('%s', async (description, isDirty, buttonNames, expectedRouteName) => {
  const { navigation } = await renderScreen(EditorScreen, { params: { isDirty } });

  for (const name of buttonNames) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});
