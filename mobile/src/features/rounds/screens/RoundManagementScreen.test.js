import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RoundManagementScreen } from './RoundManagementScreen';
import { buildErrorResponse, buildEvent, buildOrganizer, renderScreen } from '../../../../testing';
import {
  buildMatch,
  buildReportedMatch,
  buildRound,
  buildRoundSettings,
  buildRoundsOverview,
  buildStanding,
} from '../../../../testing/roundFixtures';

const FILL_ROUTE = 'POST /events/:id/rounds/placements';

const reportedMatch = buildReportedMatch({ Ana: { Ana: 2, Ben: 0 } });
const pendingMatch = buildMatch({ tableNumber: 2, registrationIds: ['Cyd', 'Dov'] });
const disputedMatch = buildReportedMatch(
  { Ana: { Ana: 2, Ben: 0 }, Ben: { Ana: 1, Ben: 2 } },
  { status: 'disputed' },
);

async function renderMatches(matches, routes) {
  const event = buildEvent({ state: 'in_progress' });
  const view = await renderScreen(RoundManagementScreen, {
    params: { eventId: event.id },
    user: buildOrganizer(),
    routeNames: ['ResultsEntry'],
    routes: {
      'GET /events/:id': event,
      'GET /events/:id/rounds': buildRoundsOverview({ rounds: [buildRound({ matches })] }),
      'GET /events/:id/registrations': { items: [] },
      'GET /events/:id/results': { results: [], revision: 0 },
      ...routes,
    },
  });
  await screen.findByText('Round 1 of 3');
  return view;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

// FlashList renders on animation frames, which would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([pendingMatch, disputedMatch])('a $status table blocks the next round', async match => {
  await renderMatches([match]);

  expect(screen.getByText('1 table to go')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair round 2' })).toBeDisabled();
});

test('sends the expected round number when pairing', async () => {
  const { api } = await renderMatches([reportedMatch], { 'POST /events/:id/rounds': {} });

  await pressButton('Pair round 2');

  await waitFor(() =>
    expect(api.getRequests('POST /events/:id/rounds')[0].body).toEqual({ roundNumber: 2 }),
  );
});

test('the Pending tab lists only tables without a result', async () => {
  await renderMatches([reportedMatch, pendingMatch]);

  await userEvent.press(screen.getByRole('tab', { name: /Pending/ }));

  expect(screen.getByText('Cyd')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).toBeNull();
});

test('shows both reports of a dispute and preselects neither', async () => {
  await renderMatches([disputedMatch]);

  await pressButton(/Ana/);

  expect(screen.getByText('Ana won 2–0')).toBeOnTheScreen();
  expect(screen.getByText('Ben won 2–1')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('choosing a winner in a dispute selects the games that they reported', async () => {
  await renderMatches([disputedMatch]);
  await pressButton(/Ana/);

  await userEvent.press(screen.getByRole('radio', { name: 'Ben won' }));

  expect(screen.getByRole('radio', { name: '2–1' })).toBeChecked();
});

test('shows a rejected result’s message inside the sheet', async () => {
  await renderMatches([reportedMatch], {
    'PUT /matches/:id/result': buildErrorResponse(422, { message: 'This match needs a winner.' }),
  });
  await pressButton(/Ana/);

  await pressButton('Save result');

  expect(await screen.findByText('This match needs a winner.')).toBeOnTheScreen();
});

test('asks before discarding typed victory points', async () => {
  const settings = buildRoundSettings({ scoringPreset: 'victory_points' });
  await renderMatches([], { 'GET /events/:id/rounds': buildRoundsOverview({ settings }) });
  await pressButton(/Ana/);
  await userEvent.paste(screen.getByLabelText('Ana'), '10');

  await pressButton('Close');

  expect(await screen.findByText('Discard these scores?')).toBeOnTheScreen();
});

test('renders only the visible tables of a 512-player round', async () => {
  await renderMatches(
    Array.from({ length: 256 }, (_, index) => buildMatch({ tableNumber: index + 1 })),
  );

  expect((await screen.findAllByText('Ana')).length).toBeLessThan(30);
});

test('explains why a round that has a result cannot be undone', async () => {
  await renderMatches([reportedMatch, pendingMatch]);

  await pressButton('Round options');

  expect(screen.getByText('Clear its results first')).toBeOnTheScreen();
});

test('finds a table by a name without its case and accents, from any tab', async () => {
  const names = ['Zoë Quill', 'Ben', 'Cyd', 'Dov', 'Eli', 'Fay'];
  const matches = names.map((name, index) =>
    buildMatch({ tableNumber: index + 1, registrationIds: [`Guest ${index}`, name] }),
  );
  const players = matches.flatMap(match => match.registrationIds).map(id => buildStanding(id));
  await renderMatches([], {
    'GET /events/:id/rounds': buildRoundsOverview({ players, rounds: [buildRound({ matches })] }),
  });
  await userEvent.press(screen.getByRole('tab', { name: /Reported/ }));

  await userEvent.paste(screen.getByLabelText('Find a player'), 'ZOE');

  expect(await screen.findByText('Zoë Quill')).toBeOnTheScreen();
  expect(screen.queryByText('Ben')).toBeNull();
});

test('a corrected result replaces edited placements only after a confirmation', async () => {
  const { api } = await renderMatches([reportedMatch], {
    'GET /events/:id/results': { results: [{ registrationId: 'Ben', placement: 1 }], revision: 2 },
    'PUT /matches/:id/result': {},
    [FILL_ROUTE]: {},
  });
  await pressButton(/Ana/);
  await pressButton('Save result');
  await screen.findByText('Replace the saved placements?');
  expect(api.getRequests(FILL_ROUTE)).toHaveLength(0);

  await pressButton('Replace with the standings');

  await waitFor(() => expect(api.getRequests(FILL_ROUTE)).toHaveLength(1));
});

describe('finishing early', () => {
  async function finishEarly(placedNames, hasFilledResults = false) {
    const results = placedNames.map((name, index) => ({
      registrationId: name,
      placement: index + 1,
    }));
    const view = await renderMatches([reportedMatch], {
      'GET /events/:id/rounds': buildRoundsOverview({
        rounds: [buildRound({ matches: [reportedMatch] })],
        hasFilledResults,
      }),
      'GET /events/:id/results': { results, revision: 1 },
      [FILL_ROUTE]: {},
    });
    await pressButton('Round options');
    await pressButton(/Finish early/);
    return view;
  }

  async function countFillRequests({ api, navigation }) {
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ResultsEntry'));
    return api.getRequests(FILL_ROUTE).length;
  }

  test('fills in empty results without a question', async () => {
    expect(await countFillRequests(await finishEarly([]))).toBe(1);
  });

  test('does not rewrite filled results that equal the standings', async () => {
    expect(await countFillRequests(await finishEarly(['Ana', 'Ben', 'Cyd', 'Dov'], true))).toBe(0);
  });

  test.each([
    ['Keep the saved placements', 0],
    ['Replace with the standings', 1],
  ])('with edited placements, "%s" sends %i fill requests', async (label, expectedCount) => {
    const view = await finishEarly(['Ben', 'Ana', 'Cyd', 'Dov']);

    await pressButton(label);

    expect(await countFillRequests(view)).toBe(expectedCount);
  });
});
