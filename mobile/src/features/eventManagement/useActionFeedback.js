import { getErrorMessage } from '../../api';
import { useToast } from '../../components';

/**
 * Returns a function that awaits `action` and toasts either `successMessage` or its error. The error
 * includes `playerName`, because it can arrive while staff already serve the next player.
 */
export function useActionFeedback() {
  const showToast = useToast();
  return function reportOutcome(action, successMessage, playerName) {
    const errorPrefix = playerName ? `Couldn’t update ${playerName}. ` : '';
    return action.then(
      () => successMessage && showToast(successMessage),
      error => showToast(errorPrefix + getErrorMessage(error), { tone: 'danger' }),
    );
  };
}
