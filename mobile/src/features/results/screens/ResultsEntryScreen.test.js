import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ResultsEntryScreen } from './ResultsEntryScreen';
import { createMemoryStorage } from '../../../../dev/fakes/deviceState';
import { buildErrorResponse, buildPage, setUpLargeText } from '../../../../testing';
import {
  buildCheckedInRegistration,
  buildNumberedPlayers,
  buildOpenEvent,
  buildOrganizerRegistration,
  renderEventScreen,
} from '../../../../testing/counterFixtures';
import { buildMatch, buildRound, buildRoundsOverview } from '../../../../testing/roundFixtures';
import { enqueueScan } from '../../checkins/checkInQueueSlice';
import { ResultCell } from '../components/ResultCell';

// Records each render of a cell, which happens whenever its row renders.
jest.mock('../components/ResultCell', () => {
  const original = jest.requireActual('../components/ResultCell');
  return { ...original, ResultCell: jest.fn(original.ResultCell) };
});

const event = buildOpenEvent({ state: 'in_progress' });
const players = buildNumberedPlayers(2, buildCheckedInRegistration);
const completeResults = players.map(({ id }, index) => ({
  registrationId: id,
  placement: index + 1,
}));

async function renderResults({ results = [], routes, ...options } = {}) {
  const environment = await renderEventScreen(ResultsEntryScreen, {
    event,
    registrations: players,
    routeNames: ['EventManagement'],
    routes: {
      'GET /events/:id/results': { results, revision: 4 },
      'PUT /events/:id/results': ({ body }) => ({ ...body, revision: body.revision + 1 }),
      'GET /events/:id/rounds': buildRoundsOverview({ rounds: [] }),
      ...routes,
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'Import' });
  return environment;
}

function buildRoundRoutes(matchOverrides) {
  const round = buildRound({ matches: [buildMatch(matchOverrides)] });
  return { 'GET /events/:id/rounds': buildRoundsOverview({ rounds: [round] }) };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

// FlashList renders on animation frames, which would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('tapping players in finishing order fills their placements', async () => {
  await renderResults();

  await pressButton('Player 2');
  await pressButton('Player 1');

  expect(screen.getByLabelText('Placement of Player 2')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Placement of Player 1')).toHaveDisplayValue('2');
});

test('partial results are saved with the revision that they started from', async () => {
  const { api } = await renderResults();
  await pressButton('Player 2');

  await pressButton('Save');

  await screen.findByText('Results saved');
  expect(api.getRequests('PUT /events/:id/results')[0].body).toMatchObject({
    revision: 4,
    results: [{ registrationId: players[1].id, placement: 1 }],
  });
});

test('a record without a placement stays on screen after a save', async () => {
  await renderResults();
  fireEvent.changeText(screen.getByLabelText('Wins of Player 1'), '3');

  await pressButton('Save');

  await screen.findByText('Results saved');
  expect(screen.getByLabelText('Wins of Player 1')).toHaveDisplayValue('3');
});

test('a duplicate placement is marked and blocks the save', async () => {
  const { api } = await renderResults({ results: completeResults });
  fireEvent.changeText(screen.getByLabelText('Placement of Player 2'), '1');

  await pressButton('Save');

  expect(screen.getAllByText('Someone else is 1st')).toHaveLength(2);
  expect(api.getRequests('PUT /events/:id/results')).toEqual([]);
});

describe('correcting placements', () => {
  const registrations = buildNumberedPlayers(4, buildCheckedInRegistration);

  function renderPlacements(placements) {
    const results = placements.map((placement, index) => ({
      registrationId: registrations[index].id,
      placement,
    }));
    return renderResults({ registrations, results });
  }

  function getPlacements() {
    return registrations.map(
      ({ displayName }) => screen.getByLabelText(`Placement of ${displayName}`).props.value,
    );
  }

  describe('after typing a duplicate', () => {
    beforeEach(async () => {
      await renderPlacements([1, 2, 3, 4]);
      fireEvent.changeText(screen.getByLabelText('Placement of Player 3'), '1');
    });

    test('the other placements are unchanged', () => {
      expect(getPlacements()).toEqual(['1', '2', '1', '4']);
    });

    test('only the edited row has the Keep button', () => {
      expect(screen.getByRole('button', { name: /^Keep/ })).toHaveProp(
        'accessibilityHint',
        'Player 3 keeps this placement',
      );
    });

    test('Show adds the Keep button to the other row', async () => {
      await pressButton('Show');

      expect(screen.getAllByRole('button', { name: /^Keep/ })).toHaveLength(2);
    });

    test('Keep shifts the other players', async () => {
      await pressButton('Keep 1st, move the others');

      expect(getPlacements()).toEqual(['2', '3', '1', '4']);
    });

    test('Keep reports the number of shifted players', async () => {
      await pressButton('Keep 1st, move the others');

      expect(screen.getByText('2 players moved down')).toBeOnTheScreen();
    });

    test('the vacated placement has no Close gap button', () => {
      expect(screen.queryByRole('button', { name: 'Close gap' })).not.toBeOnTheScreen();
    });
  });

  test('a duplicate that was not typed has the Keep button on both rows', async () => {
    await renderPlacements([1, 2, 2, 4]);

    expect(screen.getAllByRole('button', { name: /^Keep 2nd/ })).toHaveLength(2);
  });

  test('Close gap fixes the out-of-range placement that a removed player causes', async () => {
    await renderPlacements([1, 3, 4, 5]);

    await pressButton('Close gap');

    expect(getPlacements()).toEqual(['1', '2', '3', '4']);
  });

  test('Close gaps is available in partial results', async () => {
    await renderPlacements([2, 4]);

    await pressButton('Close gaps');

    expect(getPlacements()).toEqual(['1', '2', '', '']);
  });

  test('an edit that leaves a gap can be discarded', async () => {
    await renderPlacements([1, 2, 3, 4]);

    await pressButton('Player 2');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('a blocked Finalize names the missing placement instead of its gap', async () => {
    await renderPlacements([1, 3, 4]);

    await pressButton('Finalize');

    expect(screen.getByText('1 player still needs a placement')).toBeOnTheScreen();
  });
});

test('unsaved edits survive a restart', async () => {
  const serviceOptions = { backingStorage: createMemoryStorage() };
  const { persistor } = await renderResults({ serviceOptions });
  await pressButton('Player 2');
  await persistor.flush();
  screen.unmount();

  await renderResults({ serviceOptions, user: null });

  expect(screen.getByLabelText('Placement of Player 2')).toHaveDisplayValue('1');
});

describe('when newer results arrive after an edit', () => {
  async function renderEditedResults(newerResults) {
    const environment = await renderResults();
    await pressButton('Player 2');
    environment.api.setRoutes({
      'GET /events/:id/results': { results: newerResults, revision: 5 },
    });
    await act(() => environment.queryClient.invalidateQueries());
    return environment;
  }

  test('the edit stays, with a notice', async () => {
    await renderEditedResults(completeResults);

    expect(await screen.findByText('Newer results have been saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Placement of Player 2')).toHaveDisplayValue('1');
  });

  test('discarding the edit shows them', async () => {
    await renderEditedResults(completeResults);
    await pressButton('Discard');

    await pressButton('Discard changes');

    expect(screen.getByLabelText('Placement of Player 2')).toHaveDisplayValue('2');
  });

  test('results that equal the edit, as after a lost response, are no conflict', async () => {
    const { api } = await renderEditedResults([{ registrationId: players[1].id, placement: 1 }]);
    await waitFor(() => expect(screen.queryByText(/^Unsaved/)).not.toBeOnTheScreen());

    await pressButton('Save');

    await screen.findByText('Results saved');
    expect(api.getRequests('PUT /events/:id/results')[0].body.revision).toBe(5);
  });
});

test('a conflict is overwritten only after confirmation', async () => {
  const conflict = buildErrorResponse(409, { code: 'results_conflict', details: { revision: 9 } });
  const { api } = await renderResults({
    routes: { 'PUT /events/:id/results': ({ body }) => (body.revision === 9 ? body : conflict) },
  });
  await pressButton('Player 1');
  await pressButton('Save');

  await pressButton('Replace with mine');

  await screen.findByText('Results saved');
  const requests = api.getRequests('PUT /events/:id/results');
  expect(requests.map(({ body }) => body.revision)).toEqual([4, 9]);
});

test('a queued check-in that the server rejects is offered for review', async () => {
  await renderResults({
    actions: [enqueueScan({ requestId: 'queued', eventId: event.id, token: 'unknown' })],
    routes: { 'POST /checkins': buildErrorResponse(422, { code: 'invalid_token' }) },
  });

  expect(await screen.findByText('1 check-in didn’t go through')).toBeOnTheScreen();
});

test('a disputed table has a notice', async () => {
  await renderResults({ routes: buildRoundRoutes({ status: 'disputed' }) });

  expect(await screen.findByText('1 table has no agreed result')).toBeOnTheScreen();
});

describe('Finalize', () => {
  test('lists who will be marked as a no-show', async () => {
    const absentPlayer = buildOrganizerRegistration({ displayName: 'Emberwick' });
    await renderResults({ results: completeResults, registrations: [...players, absentPlayer] });

    await pressButton('Finalize');

    expect(await screen.findByText(/Marked as a no-show: Emberwick\./)).toBeOnTheScreen();
  });

  test.each(['pending', 'disputed'])('warns of a table that has become %s', async status => {
    const { api } = await renderResults({ results: completeResults });
    api.setRoutes(buildRoundRoutes({ status }));

    await pressButton('Finalize');

    expect(
      await screen.findByRole('heading', { name: '1 table has no agreed result' }),
    ).toBeOnTheScreen();
  });

  test('marks a player whom another device has just checked in', async () => {
    const { api } = await renderResults({ results: completeResults });
    api.setRoutes({
      'GET /events/:id/registrations': buildPage([...players, buildCheckedInRegistration()]),
    });

    await pressButton('Finalize');

    expect(await screen.findByText('Needs a placement')).toBeOnTheScreen();
  });

  test('stops while a queued check-in cannot be synced', async () => {
    await renderResults({
      results: completeResults,
      actions: [enqueueScan({ requestId: 'queued', eventId: event.id, token: 'unknown' })],
      routes: { 'POST /checkins': buildErrorResponse(500) },
    });

    await pressButton('Finalize');

    expect(await screen.findByText(/check-ins haven’t synced yet/)).toBeOnTheScreen();
  });

  test('has a warning when nobody has checked in', async () => {
    await renderResults({ registrations: [buildOrganizerRegistration()] });

    expect(screen.getByText('Finalizing now marks everyone as a no-show')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const { setOnline } = await renderResults({ results: completeResults });

    await setOnline(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Finalize' })).toBeDisabled());
  });
});

describe('with 512 players', () => {
  const registrations = buildNumberedPlayers(512, buildCheckedInRegistration);

  test('only the visible rows render', async () => {
    await renderResults({ registrations });

    expect(screen.getAllByLabelText(/^Placement of/).length).toBeLessThan(30);
  });

  test.each(['Placement', 'Wins'])('typing in a %s input re-renders its row only', async label => {
    await renderResults({ registrations });
    // FlashList mounts the rows below the viewport a frame later.
    await screen.findByText('Player 15');
    ResultCell.mockClear();

    fireEvent.changeText(screen.getByLabelText(`${label} of Player 3`), '7');

    const renderedNames = ResultCell.mock.calls.map(([props]) => props.label.split(' of ')[1]);
    expect(new Set(renderedNames)).toEqual(new Set(['Player 3']));
  });
});

describe('with text at 200%', () => {
  setUpLargeText();

  test('the search field shortens its placeholder and keeps its label', async () => {
    await renderResults();

    expect(screen.getByLabelText('Find a player')).toHaveProp('placeholder', 'Find');
  });

  test.each([/^Offline/, /^Tap players/])('the notice %s limits its font scale', async text => {
    const { setOnline } = await renderResults();

    await setOnline(false);

    expect(await screen.findByText(text)).toHaveProp('maxFontSizeMultiplier', 1.3);
  });
});
