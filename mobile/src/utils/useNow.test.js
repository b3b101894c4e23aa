import { act, renderHook } from '@testing-library/react-native';

import { useNow } from './useNow';

jest.useFakeTimers({ now: 0 });

test('useNow advances once per interval', () => {
  const { result } = renderHook(() => useNow(1000));

  act(() => jest.advanceTimersByTime(2500));

  expect(result.current).toBe(2000);
});
