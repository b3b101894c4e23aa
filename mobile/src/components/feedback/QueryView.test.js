import { render, screen, userEvent } from '@testing-library/react-native';

import { QueryView } from './QueryView';
import { ApiError } from '../../api';
import { Text } from '../basic/Text';

function renderQuery(query) {
  render(
    <QueryView query={{ isError: Boolean(query.error), ...query }}>
      {data => <Text>{data}</Text>}
    </QueryView>,
  );
}

test('a pending query is announced as loading', () => {
  renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('saved data stays after a failed refetch', () => {
  renderQuery({ data: 'Saved event', error: new ApiError() });

  expect(screen.getByText('Saved event')).toBeOnTheScreen();
});

test('a 404 replaces saved data with the message of the server', () => {
  renderQuery({
    data: 'Saved event',
    error: new ApiError({ status: 404, message: 'No such event.' }),
  });

  expect(screen.getByText('No such event.')).toBeOnTheScreen();
});

test('the offline state retries the query', async () => {
  const refetch = jest.fn();
  renderQuery({ error: new ApiError(), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
