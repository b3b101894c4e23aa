import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['disabled', 0],
  ['loading', 0],
  ['blocked', 1],
])('pressing a %s button calls onPress %i times', async (state, expectedCount) => {
  const onPress = jest.fn();
  render(<Button label="Finalize" onPress={onPress} {...{ [state]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Finalize' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
