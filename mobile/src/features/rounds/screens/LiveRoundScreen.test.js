import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { LiveRoundScreen } from './LiveRoundScreen';
import { buildEvent, renderScreen } from '../../../../testing';
import {
  buildMatch,
  buildReportedMatch,
  buildResult,
  buildRound,
  buildRoundSettings,
  buildRoundsOverview,
  buildStanding,
} from '../../../../testing/roundFixtures';
import { queryKeys } from '../../../api';

const event = buildEvent({ state: 'in_progress' });
const POD = buildMatch({ registrationIds: ['Ana', 'Ben', 'Cyd'] });

/** The signed-in player is Ben. */
function renderRound({ match = buildMatch(), round, settings, isOnline, ...overrides } = {}) {
  const overview = buildRoundsOverview({
    myRegistrationId: 'Ben',
    settings: buildRoundSettings(settings),
    rounds: [buildRound({ matches: [match], ...round })],
    ...overrides,
  });
  return renderScreen(LiveRoundScreen, {
    params: { eventId: event.id },
    isOnline,
    queryData: [
      [queryKeys.event(event.id), event],
      [queryKeys.event(event.id, 'rounds'), overview],
    ],
    routes: {
      'GET /events/:id': event,
      'GET /events/:id/rounds': overview,
      'PUT /matches/:id/result': match,
    },
  });
}

async function selectOption(name) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

async function submitResult(api, name = 'Report result') {
  await userEvent.press(screen.getByRole('button', { name }));
  await screen.findByText('Result sent');
  return api.getRequests('PUT /matches/:id/result')[0].body;
}

test('reports the games from the point of view of the second seat', async () => {
  const { api } = await renderRound();
  await selectOption('I won');
  await selectOption('2–1');

  expect(await submitResult(api)).toEqual(buildResult({ Ben: 2, Ana: 1 }));
});

test('reports a drawn game', async () => {
  const { api } = await renderRound();
  await selectOption('Draw');
  await userEvent.press(screen.getByRole('button', { name: 'Add a drawn game' }));

  expect(await submitResult(api)).toEqual(buildResult({ Ben: 1, Ana: 1 }, 1));
});

test('reports the winner of a single-game pod', async () => {
  const { api } = await renderRound({ match: POD, settings: { scoringPreset: 'single_game' } });
  await selectOption('Cyd won');

  expect(await submitResult(api)).toEqual(buildResult({ Ben: 0, Ana: 0, Cyd: 1 }));
});

test('keeps the selected winner of a pod when the standings change', async () => {
  const { api, queryClient } = await renderRound({
    match: POD,
    settings: { scoringPreset: 'single_game' },
  });
  await selectOption('Cyd won');
  const overview = queryClient.getQueryData(queryKeys.event(event.id, 'rounds'));

  api.setRoutes({
    'GET /events/:id/rounds': { ...overview, players: [...overview.players].reverse() },
  });
  await act(() => queryClient.invalidateQueries());

  expect((await submitResult(api)).scores).toContainEqual({ registrationId: 'Cyd', score: 1 });
});

test('requires the victory points of every player', async () => {
  await renderRound({ match: POD, settings: { scoringPreset: 'victory_points' } });

  await userEvent.paste(screen.getByLabelText('You'), '10');

  expect(screen.getByRole('button', { name: 'Report result' })).toBeDisabled();
});

test('rejects victory points above the limit beside their field', async () => {
  await renderRound({ settings: { scoringPreset: 'victory_points' } });
  await userEvent.paste(screen.getByLabelText('Ana'), '10');

  await userEvent.paste(screen.getByLabelText('You'), '10000');

  expect(screen.getByText('Enter 0 to 9,999.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Report result' })).toBeDisabled();
});

test('confirming repeats the opponent’s report', async () => {
  const { api } = await renderRound({ match: buildReportedMatch({ Ana: { Ana: 2, Ben: 0 } }) });

  expect(await submitResult(api, 'That’s right')).toEqual(buildResult({ Ben: 0, Ana: 2 }));
});

test('lists the agreeing reports of a disputed pod as one result', async () => {
  const scores = { Ana: 10, Ben: 7, Cyd: 5, Dov: 3 };
  const match = buildReportedMatch(
    { Ana: scores, Ben: { ...scores, Ben: 8 }, Cyd: scores, Dov: scores },
    { status: 'disputed', registrationIds: Object.keys(scores) },
  );

  await renderRound({ match, settings: { scoringPreset: 'victory_points' } });

  expect(screen.getByText(/Ana, Cyd and Dov reported this/)).toBeOnTheScreen();
});

test('offers no change to a result that staff entered', async () => {
  await renderRound({
    match: buildMatch({ status: 'confirmed', ...buildResult({ Ana: 2, Ben: 0 }) }),
  });

  expect(screen.getByText('Ana won 2–0')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /report|dispute/i })).toBeNull();
});

test('offers no draw in an elimination match', async () => {
  await renderRound({ round: { stage: 'top_cut' } });

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('shows the saved table while offline', async () => {
  await renderRound({ match: buildMatch({ tableNumber: 7 }), isOnline: false });

  expect(screen.getByRole('heading', { name: 'Your table: 7' })).toBeOnTheScreen();
});

test.each([
  ['You have a bye', { matches: [buildMatch({ registrationIds: ['Ben'], status: 'confirmed' })] }],
  ['You’re not in this round', { matches: [] }],
  ['Your rounds are done', { matches: [], stage: 'top_cut' }],
])('explains "%s"', async (expectedTitle, round) => {
  await renderRound({ round });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('promises no next round to a player who misses the last one', async () => {
  await renderRound({ round: { matches: [] }, nextStage: null });

  expect(screen.getByRole('heading', { name: 'Your rounds are done' })).toBeOnTheScreen();
});

test('shows a paused timer to a player without a table', async () => {
  await renderRound({ round: { matches: [], endsAt: null, pausedRemainingSeconds: 90 } });

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('confirms a drop while the player still has a table', async () => {
  await renderRound({ players: [buildStanding('Ana'), buildStanding('Ben', { isDropped: true })] });

  expect(screen.getByText(/this is your last round/)).toBeOnTheScreen();
});

test('numbers the players of a pod who share a name', async () => {
  const players = POD.registrationIds.map((registrationId, index) =>
    buildStanding('Sam', { registrationId, pairingName: `Sam #${index + 1}` }),
  );
  await renderRound({ match: POD, players, settings: { scoringPreset: 'single_game' } });

  expect(screen.getByText('You’re listed as Sam #2.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sam #3 won' })).toBeOnTheScreen();
});

test('200% text does not truncate the player’s rank', async () => {
  const dimensionsSpy = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });

  await renderRound({ players: [buildStanding('Ben', { wins: 1 }), buildStanding('Ana')] });

  expect(screen.getByText('You’re 1st').props.numberOfLines).toBeUndefined();
  dimensionsSpy.mockRestore();
});
