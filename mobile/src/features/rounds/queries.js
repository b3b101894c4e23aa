import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApiClient, useExclusiveMutation } from '../../api';

/** @returns {Promise<import('../../api/schema').RoundsOverview>} */
export async function fetchRounds(client, eventId, params) {
  const response = await client.get(`/events/${eventId}/rounds`, { params });
  return response.data;
}

/** @returns {Promise<import('../../api/schema').RoundStanding[]>} */
async function fetchRoundStandings(client, eventId) {
  const response = await client.get(`/events/${eventId}/rounds/standings`);
  return response.data.items;
}

/** @param {import('../../api/schema').MatchResultUpdate} result */
async function saveMatchResult(client, matchId, result) {
  await client.put(`/matches/${matchId}/result`, result);
}

async function updateDrop(client, { registrationId, isDropped }) {
  await client.request({
    method: isDropped ? 'put' : 'delete',
    url: `/registrations/${registrationId}/drop`,
  });
}

/** An organizer gets the matches of `roundNumber`: a number, 'all', or by default the latest. */
export function useRoundsQuery(eventId, roundNumber) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.event(eventId, 'rounds').concat(roundNumber ?? []),
    queryFn: () => fetchRounds(client, eventId, { roundNumber }),
    enabled: Boolean(eventId),
  });
}

/** Every player in rank order. A player's overview lists only them and their opponents. */
export function useRoundStandingsQuery(eventId) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.event(eventId, 'rounds', 'standings'),
    queryFn: () => fetchRoundStandings(client, eventId),
  });
}

/** Stays pending until the event's queries are current, so that no button acts on an old round. */
export function useRoundsMutation(eventId, sendRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const refetchEvent = () => queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) });
  return useExclusiveMutation({
    mutationFn: variables => sendRequest(client, variables),
    onSuccess: refetchEvent,
    // A conflict means that another device changed the round first.
    onError: error => (error.status === 409 ? refetchEvent() : undefined),
  });
}

export function useSaveMatchResultMutation(eventId, matchId) {
  return useRoundsMutation(eventId, (client, result) => saveMatchResult(client, matchId, result));
}

export function useDropMutation(eventId) {
  return useRoundsMutation(eventId, updateDrop);
}
