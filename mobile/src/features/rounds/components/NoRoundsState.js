import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';

export function NoRoundsState({ eventId }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      plain
      icon="flag-checkered"
      title="No rounds to run"
      message="This event is over, or its rounds were undone or turned off."
      actionLabel="Back to the event"
      onAction={() => navigation.popTo('EventManagement', { eventId })}
    />
  );
}
