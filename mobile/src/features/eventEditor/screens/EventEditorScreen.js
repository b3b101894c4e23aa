import { useState } from 'react';

import { getServerNow } from '../../../api';
import { FormSkeleton, hasUsableData, Header, QueryView, Screen } from '../../../components';
import { useEventQuery } from '../../events/queries';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { useRoundsQuery } from '../../rounds/queries';
import { useOwnStoreQuery } from '../../stores/organizerQueries';
import { EventForm } from '../components/EventForm';
import { EventStateTag } from '../components/EventStateTag';
import { getNewEventValues, toEventValues } from '../eventForm';
import { getDefaultSchedule, getDuplicateSchedule } from '../schedule';

export function EventEditorScreen({ route }) {
  const { eventId, duplicateEventId, section } = route.params ?? {};
  const sourceId = eventId ?? duplicateEventId;
  const storeQuery = useOwnStoreQuery();
  const sourceQuery = useEventQuery(sourceId);
  const roundsQuery = useRoundsQuery(sourceId);
  const [openedAt] = useState(getServerNow);
  useLiveEvents(eventId ? [eventId] : []);

  const queries = sourceId ? [storeQuery, sourceQuery, roundsQuery] : [storeQuery];
  const unloadedQuery = queries.find(query => !hasUsableData(query));
  const state = eventId ? sourceQuery.data?.state : 'draft';

  function getFormProps(store) {
    if (!sourceId) {
      return { initialValues: getNewEventValues(getDefaultSchedule(store.timeZone, openedAt)) };
    }
    const source = sourceQuery.data;
    const { settings, rounds } = roundsQuery.data;
    const values = toEventValues(source, settings);
    return eventId
      ? {
          event: source,
          initialGame: source.game,
          initialValues: values,
          hasRounds: rounds.length > 0,
        }
      : {
          initialGame: source.game,
          initialValues: { ...values, ...getDuplicateSchedule(source, openedAt) },
        };
  }

  return (
    <Screen>
      <Header
        leading="close"
        title={eventId ? 'Edit event' : 'New event'}
        trailing={state && <EventStateTag state={state} />}
      />
      <QueryView query={unloadedQuery ?? storeQuery} skeleton={<FormSkeleton />}>
        {store => <EventForm store={store} section={section} {...getFormProps(store)} />}
      </QueryView>
    </Screen>
  );
}
