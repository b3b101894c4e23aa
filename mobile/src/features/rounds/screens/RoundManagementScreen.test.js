import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RoundManagementScreen } from './RoundManagementScreen';
import { buildErrorResponse, buildEvent, buildOrganizer, renderScreen } from '../../../../testing';
import {
  buildMatch,
  buildReportedMatch,
  buildRound,
  buildRoundSettings,
  buildRoundsOverview,
} from '../../../../testing/roundFixtures';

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
    routes: {
      'GET /events/:id': event,
      'GET /events/:id/rounds': buildRoundsOverview({ rounds: [buildRound({ matches })] }),
      ...routes,
    },
  });
  await screen.findByText('Round 1 of 3');
  return view;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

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

test('does not offer to undo a round that has a result', async () => {
  await renderMatches([reportedMatch, pendingMatch]);

  await pressButton('Round options');

  expect(screen.queryByText('Undo this round')).toBeNull();
});
