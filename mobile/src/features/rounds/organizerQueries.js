import { useQuery } from '@tanstack/react-query';

import { useRoundsMutation } from './queries';
import { useApiClient } from '../../api';
import { changeEventState } from '../eventManagement/queries';

/** @returns {Promise<import('../../api/schema').RoundCountSuggestion>} */
async function fetchRoundCountSuggestion(client, params) {
  const response = await client.get('/round-count-suggestion', { params });
  return response.data;
}

/** @param {import('../../api/schema').RoundSettingsBody | null} settings Null turns rounds off. */
export async function saveRoundSettings(client, eventId, settings, scope) {
  const url = `/events/${eventId}/round-settings`;
  const config = { params: { scope } };
  await (settings ? client.put(url, settings, config) : client.delete(url, config));
}

/** @param {import('../../api/schema').RoundRequest} request */
async function pairRound(client, eventId, request) {
  await client.post(`/events/${eventId}/rounds`, request);
}

/**
 * @param {'pause' | 'resume' | 'extension'} action
 * @param {import('../../api/schema').TimerExtension} [body]
 */
async function updateTimer(client, eventId, action, body) {
  await client.post(`/events/${eventId}/rounds/timer/${action}`, body);
}

export function useSaveRoundSettingsMutation(eventId) {
  return useRoundsMutation(eventId, (client, settings) =>
    saveRoundSettings(client, eventId, settings),
  );
}

/**
 * Pairs the next round, from the mutation's `tables` if given, and starts `event` if necessary. The
 * round number makes the request fail when a colleague has already paired that round.
 */
export function usePairRoundMutation(event, overview) {
  return useRoundsMutation(event.id, async (client, tables) => {
    if (event.state === 'published') {
      await changeEventState(client, event.id, 'start');
    }
    await pairRound(client, event.id, { roundNumber: overview.rounds.length + 1, tables });
  });
}

export function useUndoRoundMutation(eventId) {
  return useRoundsMutation(eventId, (client, roundNumber) =>
    client.delete(`/events/${eventId}/rounds/${roundNumber}`),
  );
}

export function useTimerMutation(eventId, action) {
  return useRoundsMutation(eventId, (client, body) => updateTimer(client, eventId, action, body));
}

export function useClearMatchResultMutation(eventId, matchId) {
  return useRoundsMutation(eventId, client => client.delete(`/matches/${matchId}/result`));
}

/** Replaces the event's saved placements and records with the current standings. */
export function useFillPlacementsMutation(eventId) {
  return useRoundsMutation(eventId, client => client.post(`/events/${eventId}/rounds/placements`));
}

export function useSuggestedRoundCount(pairingSystem, playerCount) {
  const client = useApiClient();
  const params = { pairingSystem, playerCount };
  const query = useQuery({
    queryKey: ['round-count-suggestion', params],
    queryFn: () => fetchRoundCountSuggestion(client, params),
    staleTime: Infinity,
  });
  return query.data?.roundCount;
}
