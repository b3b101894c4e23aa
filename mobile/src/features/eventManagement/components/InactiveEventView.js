import { useNavigation } from '@react-navigation/native';

import { EmptyState, ScreenScrollView } from '../../../components';

/** A draft or a cancelled event, which has no players to manage. */
export function InactiveEventView({ event, onRefresh }) {
  const { navigate } = useNavigation();
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {event.state === 'draft' ? (
        <EmptyState
          icon="pencil-outline"
          title="This event is a draft"
          message="Publish it, and players can find it and register."
          actionLabel="Edit draft"
          onAction={() => navigate('EventEditor', { eventId: event.id })}
        />
      ) : (
        <EmptyState
          plain
          icon="calendar-remove-outline"
          title="This event was cancelled"
          message="Its players have been told. You can copy it to run it another day."
          actionLabel="Duplicate event"
          onAction={() => navigate('EventEditor', { duplicateEventId: event.id })}
        />
      )}
    </ScreenScrollView>
  );
}
