import { act } from '@testing-library/react-native';

import { useExclusiveMutation } from './useExclusiveMutation';
import { renderAppHook } from '../../testing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores a call while an earlier one is pending', async () => {
  const mutationFn = jest.fn().mockResolvedValue(null);
  const { result } = await renderAppHook(() => useExclusiveMutation({ mutationFn }));

  await act(() => Promise.all([result.current.mutate(), result.current.mutate()]));

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('accepts a call after an earlier one has failed', async () => {
  const mutationFn = jest.fn().mockRejectedValue(new Error('Request failed'));
  const { result } = await renderAppHook(() => useExclusiveMutation({ mutationFn }));
  await act(() => result.current.mutate());

  await act(() => result.current.mutate());

  expect(mutationFn).toHaveBeenCalledTimes(2);
});
