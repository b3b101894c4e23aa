import { useErrorToast, useToast } from '../../components';

/** Returns a function that awaits `action` and toasts either `successMessage` or its error. */
export function useActionFeedback() {
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return function reportOutcome(action, successMessage) {
    return action.then(() => successMessage && showToast(successMessage), showErrorToast);
  };
}
