import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../../components';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useCancelEvent } from '../useCancelEvent';

export function EventActions({ event, isDirty, leaveScreen }) {
  const navigation = useNavigation();
  const isServerReachable = useIsServerReachable();
  const cancelEvent = useCancelEvent({ onCancelled: () => leaveScreen(navigation.popToTop) });
  // Both actions copy the saved event, not the form.
  const copyProps = {
    disabled: isDirty,
    subtitle: isDirty ? 'Save your changes first' : undefined,
  };
  return (
    <ListGroup>
      {event.state !== 'in_progress' && (
        <ListRow
          icon="repeat"
          title="Repeat"
          onPress={() => navigation.navigate('RepeatEvent', { eventId: event.id })}
          {...copyProps}
        />
      )}
      <ListRow
        icon="content-copy"
        title="Duplicate"
        onPress={() => navigation.replace('EventEditor', { duplicateEventId: event.id })}
        {...copyProps}
      />
      <ListRow
        icon={event.state === 'draft' ? 'trash-can-outline' : 'calendar-remove-outline'}
        title={event.state === 'draft' ? 'Delete draft' : 'Cancel event'}
        tone="danger"
        hasChevron={false}
        disabled={!isServerReachable}
        onPress={() => cancelEvent(event)}
      />
    </ListGroup>
  );
}
