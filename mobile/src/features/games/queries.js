import { queryOptions, usePrefetchQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApiClient, useExclusiveMutation } from '../../api';
import { HOUR_MS } from '../../utils/durations';

/** @returns {Promise<import('../../api/schema').GameResponse[]>} */
async function fetchGames(client) {
  const response = await client.get('/games');
  return response.data.items;
}

/**
 * @param {import('../../api/schema').GameCreate} game
 * @returns {Promise<import('../../api/schema').GameResponse>}
 */
async function createGame(client, game) {
  const response = await client.post('/games', game);
  return response.data;
}

function getGamesOptions(client) {
  return queryOptions({
    queryKey: queryKeys.games(),
    queryFn: () => fetchGames(client),
    staleTime: HOUR_MS,
  });
}

/** The whole catalogue, by name. */
export function useGamesQuery() {
  return useQuery(getGamesOptions(useApiClient()));
}

/** Saves the catalogue unless it is saved already, so that the game filter works offline. */
export function useGamesPrefetch() {
  usePrefetchQuery(getGamesOptions(useApiClient()));
}

export function useCreateGameMutation({ onCreated }) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: game => createGame(client, game),
    onSuccess: game => {
      queryClient.setQueryData(queryKeys.games(), games => [...games, game]);
      onCreated(game);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.games() }),
  });
}
