import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { OptionPicker } from './OptionPicker';
import { OverlayProvider, useActionSheet, useConfirm, useToast } from './OverlayProvider';

const GAME_OPTIONS = [
  { value: 'catan', label: 'Catan' },
  { value: 'pokemon', label: 'Pokémon TCG' },
];

function renderOverlayHook(useHook) {
  return renderHook(useHook, { wrapper: OverlayProvider }).result.current;
}

function requestConfirmation(confirm, title) {
  let result;
  act(() => {
    result = confirm({ title, confirmLabel: 'Delete' });
  });
  return result;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves the confirmation to %p', async (name, expected) => {
  const result = requestConfirmation(renderOverlayHook(useConfirm), 'Delete the draft?');

  await userEvent.press(screen.getByRole('button', { name }));

  await expect(result).resolves.toBe(expected);
});

test('a second confirmation is shown after the first is answered', async () => {
  const confirm = renderOverlayHook(useConfirm);
  requestConfirmation(confirm, 'First?');
  requestConfirmation(confirm, 'Second?');

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Second?')).toBeOnTheScreen();
});

test('a confirmation that is requested twice is shown and confirmed once', async () => {
  const confirm = renderOverlayHook(useConfirm);
  const results = [
    requestConfirmation(confirm, 'Delete?'),
    requestConfirmation(confirm, 'Delete?'),
  ];

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.queryByText('Delete?')).not.toBeOnTheScreen();
  expect(await Promise.all(results)).toEqual([true, false]);
});

test('choosing an action runs it and closes the sheet', async () => {
  const onPress = jest.fn();
  const showActionSheet = renderOverlayHook(useActionSheet);
  act(() => showActionSheet({ title: 'Photo', actions: [{ label: 'Remove', onPress }] }));

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Photo')).not.toBeOnTheScreen();
});

test('a toast hides by itself', () => {
  const showToast = renderOverlayHook(useToast);
  act(() => showToast('Saved.'));
  const toast = screen.getByText('Saved.');

  act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

test('the option search ignores case and accents', () => {
  render(<OptionPicker visible title="Game" options={GAME_OPTIONS} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'POKEMON');

  expect(screen.getByRole('radio')).toHaveTextContent(/Pokémon TCG/);
});

test('a multiple choice adds the pressed option to the value', async () => {
  const onChange = jest.fn();
  render(
    <OptionPicker
      visible
      multiple
      title="Games"
      options={GAME_OPTIONS}
      value={['catan']}
      onChange={onChange}
    />,
  );

  await userEvent.press(screen.getByRole('checkbox', { name: 'Pokémon TCG' }));

  expect(onChange).toHaveBeenCalledWith(['catan', 'pokemon']);
});
