import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/** `useForm` plus `submitForm`, which sends the values that pass `schema` through `mutation`. */
export function useMutationForm({ schema, defaultValues, mutation, beforeSubmit, onSuccess }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  // The keyboard's return key stays active during a request, and a double tap precedes any render.
  const isPendingRef = useRef(false);

  const submitForm = form.handleSubmit(async values => {
    await beforeSubmit?.();
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    mutation.mutate(values, {
      onSuccess: () => onSuccess?.(values),
      onSettled() {
        isPendingRef.current = false;
      },
    });
  });

  return { ...form, submitForm };
}
