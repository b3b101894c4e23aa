import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/**
 * `useForm` plus `submitForm`, which sends the values that pass `schema` through `mutation`. That
 * must come from `useExclusiveMutation`, since the keyboard's return key is never disabled.
 */
export function useMutationForm({ schema, defaultValues, mutation, beforeSubmit, onSuccess }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });

  const submitForm = form.handleSubmit(async values => {
    await beforeSubmit?.();
    mutation.mutate(values, { onSuccess: () => onSuccess?.(values) });
  });

  return { ...form, submitForm };
}
