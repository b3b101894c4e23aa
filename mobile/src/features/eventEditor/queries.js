import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { getEventChanges, toEventBody } from './eventForm';
import { useApiClient, useExclusiveMutation } from '../../api';
import { createRandomId } from '../../utils/randomId';
import { saveRoundSettings } from '../rounds/organizerQueries';
import { OWN_STORE_KEY } from '../stores/organizerQueries';

/** @typedef {import('../../api/schema').EventDetail} EventDetail */

/**
 * @param {import('../../api/schema').EventCreate} event
 * @returns {Promise<EventDetail>}
 */
async function createDraft(client, event) {
  const response = await client.post('/events', event);
  return response.data;
}

/**
 * @param {import('../../api/schema').EventUpdate} changes
 * @returns {Promise<EventDetail>}
 */
async function updateEvent(client, eventId, changes, scope) {
  const response = await client.patch(`/events/${eventId}`, changes, { params: { scope } });
  return response.data;
}

/**
 * @param {'publish' | 'cancel'} transition
 * @returns {Promise<EventDetail>}
 */
async function changeEventState(client, eventId, transition, scope) {
  const response = await client.post(`/events/${eventId}/${transition}`, undefined, {
    params: { scope },
  });
  return response.data;
}

/**
 * @param {import('../../api/schema').OccurrencesCreate} repetition
 * @returns {Promise<EventDetail[]>}
 */
async function createOccurrences(client, eventId, repetition) {
  const response = await client.post(`/events/${eventId}/occurrences`, repetition);
  return response.data.items;
}

/** Invalidates every event, because a request with the scope `following` changes several. */
function useSeriesMutation(sendRequests) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: variables => sendRequests(client, variables),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ['events'] });
      queryClient.invalidateQueries({ queryKey: OWN_STORE_KEY });
    },
  });
}

/** Saves the form's `values` over `event` and its `roundSettings`, or as a new event. */
export function useSaveEventMutation({ event, roundSettings }) {
  // Saving takes several requests. On a retry, `requestId` returns the event that was created.
  const [requestId] = useState(createRandomId);
  const isCreatedRef = useRef(false);

  return useSeriesMutation(async (client, { values, scope, shouldPublish, shouldRepeat }) => {
    const savedSettings = event ? roundSettings : null;
    const isRetry = isCreatedRef.current;

    const savedEvent = event ?? (await createDraft(client, { ...toEventBody(values), requestId }));
    isCreatedRef.current = !event;

    const changes = getEventChanges(savedEvent, values);
    const hasChanges = Object.keys(changes).length > 0;
    const result = hasChanges
      ? await updateEvent(client, savedEvent.id, changes, scope)
      : savedEvent;

    if (isRetry || !shallowEqual(values.roundSettings, savedSettings)) {
      await saveRoundSettings(client, result.id, values.roundSettings, scope);
    }
    // An event to repeat is published with its occurrences, so followers get one notification.
    return shouldPublish && !shouldRepeat && result.state === 'draft'
      ? changeEventState(client, result.id, 'publish', scope)
      : result;
  });
}

export function useCancelEventMutation() {
  return useSeriesMutation((client, { eventId, scope }) =>
    changeEventState(client, eventId, 'cancel', scope),
  );
}

export function useRepeatEventMutation(eventId) {
  return useSeriesMutation((client, repetition) => createOccurrences(client, eventId, repetition));
}

/** Repeats the draft `eventId` and publishes all of its dates in one request. */
export function usePublishSeriesMutation(eventId) {
  return useSeriesMutation(async (client, repetition) => {
    try {
      await createOccurrences(client, eventId, repetition);
    } catch (error) {
      // A retry finds the occurrences that the failed attempt created.
      if (error.code !== 'occurrence_exists') {
        throw error;
      }
    }
    return changeEventState(client, eventId, 'publish', 'following');
  });
}
