import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { StandingsImportScreen } from './StandingsImportScreen';
import { buildErrorResponse, buildPage } from '../../../../testing';
import {
  buildOpenEvent,
  buildOrganizerRegistration,
  renderEventScreen,
} from '../../../../testing/counterFixtures';
import { setResultDraft } from '../resultDraftsSlice';

const event = buildOpenEvent({ state: 'in_progress' });
const STANDINGS_TEXT = 'Rank,Name\n1,Ada\n2,Bo';
const unmatchedRows = ['Ada', 'Bo'].map((name, index) => ({
  name,
  placement: index + 1,
  registrationId: null,
  candidates: [],
}));

function renderImport(routes) {
  return renderEventScreen(StandingsImportScreen, {
    event,
    registrations: [],
    routeNames: ['ResultsEntry'],
    routes: { 'POST /events/:id/results/import': buildPage(unmatchedRows), ...routes },
  });
}

async function previewStandings(routes) {
  const environment = await renderImport(routes);
  await userEvent.paste(await screen.findByLabelText('Or paste the standings'), STANDINGS_TEXT);
  await userEvent.press(screen.getByRole('button', { name: 'Preview standings' }));
  return environment;
}

// FlashList renders on animation frames, which would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a skeleton shows while the players load', async () => {
  await renderImport({ 'GET /events/:id/registrations': () => new Promise(() => {}) });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a player list that fails to load offers a retry', async () => {
  await renderImport({ 'GET /events/:id/registrations': buildErrorResponse(500) });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("unreadable standings show the server's message and keep the text", async () => {
  const message = 'Row 3 has no rank.';

  await previewStandings({
    'POST /events/:id/results/import': buildErrorResponse(422, { message }),
  });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Or paste the standings')).toHaveDisplayValue(STANDINGS_TEXT);
});

test('applying with an undecided row asks about that row', async () => {
  await previewStandings();

  await userEvent.press(await screen.findByRole('button', { name: 'Use these standings' }));

  expect(screen.getByText('Who is “Ada”?')).toBeOnTheScreen();
});

test('applying asks before it replaces unsaved results', async () => {
  const { store, api } = await previewStandings();
  const draft = { entries: { ada: { placement: '1' } }, sortEntries: {}, revision: 0 };
  act(() => store.dispatch(setResultDraft({ eventId: event.id, draft })));
  await userEvent.press(await screen.findByRole('button', { name: 'Add 2 guests' }));

  await userEvent.press(screen.getByRole('button', { name: 'Use these standings' }));

  expect(screen.getByText('Replace your unsaved results?')).toBeOnTheScreen();
  expect(api.getRequests('POST /events/:id/guests')).toEqual([]);
});

test('a retry after a partial failure does not add a guest twice', async () => {
  const responses = [
    { id: 'ada' },
    buildErrorResponse(500, { message: 'Try again.' }),
    { id: 'bo' },
  ];
  const { api, navigation } = await previewStandings({
    'POST /events/:id/guests': () => responses.shift(),
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Add 2 guests' }));
  await userEvent.press(screen.getByRole('button', { name: 'Use these standings' }));
  await screen.findByText('Try again.');

  await userEvent.press(screen.getByRole('button', { name: 'Use these standings' }));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ResultsEntry'));
  const guestRequests = api.getRequests('POST /events/:id/guests');
  expect(guestRequests.map(({ body }) => body.displayName)).toEqual(['Ada', 'Bo', 'Bo']);
  expect(new Set(guestRequests.map(({ body }) => body.requestId)).size).toBe(2);
});

test('a player whom another device has just checked in does not fail the import', async () => {
  const player = buildOrganizerRegistration({ displayName: 'Ada' });
  const { navigation } = await previewStandings({
    'GET /events/:id/registrations': buildPage([player]),
    'POST /events/:id/results/import': buildPage([
      { ...unmatchedRows[0], registrationId: player.id },
    ]),
    'POST /registrations/:id/admission': buildErrorResponse(409, { code: 'already_checked_in' }),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Use these standings' }));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ResultsEntry'));
});
