import { useCallback } from 'react';

import { getErrorMessage } from '../../api';
import { useToast } from '../../components';

/** Returns a function that awaits `action` and toasts either `successMessage` or its error. */
export function useActionFeedback() {
  const showToast = useToast();
  return useCallback(
    async (action, successMessage) => {
      try {
        await action;
        if (successMessage) {
          showToast(successMessage);
        }
      } catch (error) {
        showToast(getErrorMessage(error), { tone: 'danger' });
      }
    },
    [showToast],
  );
}
