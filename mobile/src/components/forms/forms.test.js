import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { CodeField } from './CodeField';
import { Stepper } from './Stepper';
import { SwitchRow } from './Switch';
import { TextField } from './TextField';

function renderStepper(props) {
  const onChange = jest.fn();
  render(<Stepper label="Capacity" value={24} min={2} max={512} onChange={onChange} {...props} />);
  return onChange;
}

test('a step past the maximum stops at the maximum', async () => {
  const onChange = renderStepper({ value: 510, step: 5 });

  await userEvent.press(screen.getByRole('button', { name: 'Increase Capacity' }));

  expect(onChange).toHaveBeenCalledWith(512);
});

test('a stepper cannot be decreased at its minimum', () => {
  renderStepper({ value: 2 });

  expect(screen.getByRole('button', { name: 'Decrease Capacity' })).toBeDisabled();
});

test.each([
  ['600', [[600]]],
  ['', [[null]]],
  ['2.5', []],
])('typing %p in a stepper reports %j', (text, expectedCalls) => {
  const onChange = renderStepper();

  fireEvent.changeText(screen.getByLabelText('Capacity'), text);

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

test('a pasted code loses its separators', () => {
  const onChangeText = jest.fn();
  render(<CodeField label="Code" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), ' 123-456 ');

  expect(onChangeText).toHaveBeenCalledWith('123456');
});

test('an error replaces the hint of a field', () => {
  render(<TextField label="Title" hint="Up to 80 characters" error="Enter a title." />);

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.queryByText('Up to 80 characters')).not.toBeOnTheScreen();
});

test('a password can be revealed', async () => {
  render(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('pressing a switch row toggles its value', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="2 hours before" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: '2 hours before', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
