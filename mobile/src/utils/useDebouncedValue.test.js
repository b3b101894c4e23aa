import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

jest.useFakeTimers();

test.each([
  [299, 'a'],
  [300, 'abc'],
])('%i ms after the last change the value is %j', (elapsedMs, expected) => {
  const { result, rerender } = renderHook(useDebouncedValue, { initialProps: 'a' });
  rerender('ab');
  act(() => jest.advanceTimersByTime(200));
  rerender('abc');

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
