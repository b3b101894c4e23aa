import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

/**
 * `useMutation` whose `mutate` does nothing while an earlier call is pending. A button's `loading`
 * state is not enough, because a double tap can precede the render that sets it.
 */
export function useExclusiveMutation(options) {
  const mutation = useMutation(options);
  const { mutateAsync } = mutation;
  const isPendingRef = useRef(false);

  const mutate = useCallback(
    async (variables, callbacks) => {
      if (!isPendingRef.current) {
        isPendingRef.current = true;
        await Promise.allSettled([mutateAsync(variables, callbacks)]);
        isPendingRef.current = false;
      }
    },
    [mutateAsync],
  );
  return { ...mutation, mutate };
}
