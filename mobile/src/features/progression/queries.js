import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPagination, queryKeys, useApiClient } from '../../api';
import { CURRENT_USER_KEY } from '../accounts/queries';

const BADGES_KEY = queryKeys.me('badges');

/** @returns {Promise<import('../../api/schema').Standing[]>} */
async function fetchStandings(client, eventId) {
  const response = await client.get(`/events/${eventId}/standings`);
  return response.data.items;
}

/** @returns {Promise<import('../../api/schema').HistoryPage>} */
async function fetchHistoryPage(client, cursor) {
  const response = await client.get('/me/history', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('../../api/schema').Progress>} */
async function fetchProgress(client) {
  const response = await client.get('/me/progress');
  return response.data;
}

/** @returns {Promise<import('../../api/schema').Badge[]>} */
async function fetchBadges(client) {
  const response = await client.get('/me/badges');
  return response.data.items;
}

async function markBadgeSeen(client, badgeId) {
  await client.post(`/me/badges/${badgeId}/seen`);
}

/** @returns {Promise<import('../../api/schema').GameRank[]>} */
async function fetchRanks(client, { lat, lng }) {
  const response = await client.get('/me/ranks', { params: { lat, lng } });
  return response.data.items;
}

/** @returns {Promise<import('../../api/schema').LeaderboardEntry[]>} */
async function fetchLeaderboard(client, gameId, { lat, lng }) {
  const response = await client.get(`/games/${gameId}/leaderboard`, { params: { lat, lng } });
  return response.data.items;
}

/** @param {import('../../services/ServicesContext').LocalFile | null} file Null removes the photo. */
async function updateAvatar(client, file) {
  if (file === null) {
    await client.delete('/me/avatar');
    return;
  }
  const form = new FormData();
  form.append('file', file);
  await client.putForm('/me/avatar', form);
}

/** Rounds `position` to about 10 km, so that saved ranks still open after a short move. */
function getAreaKey(position) {
  return position && `${position.lat.toFixed(1)},${position.lng.toFixed(1)}`;
}

export function useStandingsQuery(eventId) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.event(eventId, 'standings'),
    queryFn: () => fetchStandings(client, eventId),
  });
}

export function useHistoryQuery() {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.me('history'),
    queryFn: ({ pageParam }) => fetchHistoryPage(client, pageParam),
  });
}

export function useProgressQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: queryKeys.me('progress'), queryFn: () => fetchProgress(client) });
}

export function useBadgesQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: BADGES_KEY, queryFn: () => fetchBadges(client) });
}

export function useMarkBadgeSeenMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();

  async function saveBadgeAsSeen(badgeId) {
    // A response that is already on its way would report the badge as unseen again.
    await queryClient.cancelQueries({ queryKey: BADGES_KEY });
    queryClient.setQueryData(BADGES_KEY, badges =>
      badges?.map(badge => (badge.id === badgeId ? { ...badge, isSeen: true } : badge)),
    );
  }

  return useMutation({
    mutationFn: badgeId => markBadgeSeen(client, badgeId),
    onMutate: saveBadgeAsSeen,
    onSuccess: (_, badgeId) => saveBadgeAsSeen(badgeId),
  });
}

export function useRanksQuery(position) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.me('ranks', getAreaKey(position)),
    queryFn: () => fetchRanks(client, position),
    enabled: position !== null,
    placeholderData: keepPreviousData,
  });
}

export function useLeaderboardQuery(gameId, position) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.me('leaderboard', gameId, getAreaKey(position)),
    queryFn: () => fetchLeaderboard(client, gameId, position),
  });
}

export function useUpdateAvatarMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: file => updateAvatar(client, file),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY }),
  });
}
