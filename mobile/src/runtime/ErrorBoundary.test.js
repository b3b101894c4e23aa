import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { Text } from '../components';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('event is undefined');

async function renderFailingChild() {
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  await renderScreen(() => (
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>
  ));
  return { Child, onError };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('reports a render error and shows the crash screen', async () => {
  const { onError } = await renderFailingChild();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('mounts the children again on retry', async () => {
  const { Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Nearest</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Nearest')).toBeOnTheScreen();
});
