import { getErrorMessage } from '../../api';
import { useToast } from '../../components';

/** Returns `mutate` options that show a failure, and `successMessage` if given, as a toast. */
export function useToastCallbacks(successMessage) {
  const showToast = useToast();
  return {
    onSuccess: () => successMessage && showToast(successMessage),
    onError: error => showToast(getErrorMessage(error), { tone: 'danger' }),
  };
}
