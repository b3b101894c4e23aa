import { useNavigation } from '@react-navigation/native';

import { isEventActive } from './eventStates';
import { useExportMutation } from './queries';
import { useActionFeedback } from './useActionFeedback';
import { useOnlineActionSheet } from './useOnlineActionSheet';
import { useCurrentUser } from '../accounts/queries';
import { useCancelEvent } from '../eventEditor/useCancelEvent';
import { canReopenEvent, useReopenEvent } from '../results/useReopenEvent';

/** Returns a function that opens the actions which the event's state allows. */
export function useEventMenu(event) {
  const eventId = event.id;
  const { navigate } = useNavigation();
  const { email } = useCurrentUser();
  const showActionSheet = useOnlineActionSheet();
  const reportOutcome = useActionFeedback();
  const exportMutation = useExportMutation(eventId);
  const cancelEvent = useCancelEvent();
  const { reopenEvent } = useReopenEvent(eventId);
  const isActive = isEventActive(event);

  function createExportAction(label, content) {
    return {
      icon: 'file-delimited-outline',
      label,
      onPress: () =>
        reportOutcome(exportMutation.mutateAsync(content), `A CSV file is on its way to ${email}`),
    };
  }

  return function openEventMenu() {
    showActionSheet({
      title: event.title,
      actions: [
        isActive && {
          icon: 'pencil-outline',
          label: 'Edit event',
          onPress: () => navigate('EventEditor', { eventId }),
        },
        isActive && {
          icon: 'bullhorn-outline',
          label: 'Send an announcement',
          onPress: () => navigate('Announcement', { eventId }),
        },
        {
          icon: 'content-copy',
          label: 'Duplicate',
          onPress: () => navigate('EventEditor', { duplicateEventId: eventId }),
        },
        event.state === 'published' && {
          icon: 'calendar-sync-outline',
          label: 'Repeat',
          onPress: () => navigate('RepeatEvent', { eventId }),
        },
        event.state !== 'draft' &&
          createExportAction('Email the registration list', 'registrations'),
        event.state === 'finalized' && createExportAction('Email the standings', 'standings'),
        canReopenEvent(event) && {
          icon: 'lock-open-variant-outline',
          label: 'Reopen event',
          onPress: reopenEvent,
        },
        isActive && {
          icon: 'calendar-remove-outline',
          label: 'Cancel event',
          destructive: true,
          onPress: () => cancelEvent(event),
        },
      ],
    });
  };
}
