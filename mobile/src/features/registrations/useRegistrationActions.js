import { useCancelRegistrationMutation, useCreateRegistrationMutation } from './queries';
import { getServerNow } from '../../api';
import { useConfirm, useErrorToast, useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { isRegistrationOpen } from '../../utils/eventWindows';

function getCancellationTexts(event, registration) {
  const closedMessage = isRegistrationOpen(event, getServerNow())
    ? null
    : 'Registration has closed, so you can’t join again.';
  if (registration.status === 'waitlisted') {
    return {
      title: 'Leave the waitlist?',
      message: closedMessage ?? 'If you join again, you’ll start at the end of it.',
      confirmLabel: 'Leave waitlist',
      cancelLabel: 'Keep my place',
      successMessage: 'You left the waitlist.',
    };
  }
  return {
    title: 'Give up your seat?',
    message: closedMessage ?? 'It goes to the next player who wants it.',
    confirmLabel: 'Cancel registration',
    cancelLabel: 'Keep my seat',
    successMessage: 'Your seat has been released.',
  };
}

/** Registers for `event` or cancels a registration, with confirmation and feedback. */
export function useRegistrationActions(event) {
  const { haptics } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const creation = useCreateRegistrationMutation(event);
  const cancellation = useCancelRegistrationMutation();
  const showError = useErrorToast();

  function createRegistration() {
    creation.mutate(undefined, {
      onError: showError,
      onSuccess: ({ status }) => {
        haptics.triggerFeedback('success');
        showToast(
          status === 'waitlisted' ? 'We’ll tell you if you get a seat.' : 'Your seat is saved.',
        );
      },
    });
  }

  async function cancelRegistration(registration) {
    const { successMessage, ...texts } = getCancellationTexts(event, registration);
    if (await confirm({ ...texts, icon: 'calendar-remove-outline', destructive: true })) {
      cancellation.mutate(registration, {
        onError: showError,
        onSuccess: () => showToast(successMessage),
      });
    }
  }

  return {
    createRegistration,
    cancelRegistration,
    isPending: creation.isPending || cancellation.isPending,
  };
}
