import { useErrorToast, useToast } from '../../components';

/** Returns `mutate` options that show a failure, and `successMessage` if given, as a toast. */
export function useToastCallbacks(successMessage) {
  const showToast = useToast();
  const showError = useErrorToast();
  return {
    onSuccess: () => successMessage && showToast(successMessage),
    onError: showError,
  };
}
