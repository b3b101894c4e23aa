import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { EventEditorScreen } from './EventEditorScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildGame,
  buildOrganizer,
  buildPage,
  buildStore,
  renderScreen,
} from '../../../../testing';
import { buildRoundsOverview } from '../../../../testing/roundFixtures';

const draft = buildEvent({ state: 'draft' });
const catan = buildGame({ id: 'catan', name: 'Catan', category: 'board' });

async function renderEditor({ event, params = event && { eventId: event.id }, routes } = {}) {
  const view = await renderScreen(EventEditorScreen, {
    params,
    user: buildOrganizer(),
    routes: {
      'GET /stores/:id': buildStore(),
      'GET /games': buildPage([catan, buildGame()]),
      'GET /events/:id': event,
      'GET /events/:id/rounds': buildRoundsOverview({ settings: null, rounds: [] }),
      'GET /round-count-suggestion': { roundCount: 5 },
      'POST /events': ({ body }) => ({ ...draft, ...body }),
      'PATCH /events/:id': event ?? draft,
      'PUT /events/:id/round-settings': {},
      'DELETE /events/:id/round-settings': {},
      'POST /events/:id/publish': buildEvent(),
      'POST /events/:id/cancel': buildEvent({ state: 'cancelled' }),
      ...routes,
    },
  });
  await screen.findByLabelText('Title');
  return view;
}

async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function fillField(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

async function fillRequiredFields() {
  await fillField('Title', 'Winter Catan Open');
  await fillField('Format', 'Base game');
  await pressButton(/^Game/);
  await userEvent.press(screen.getByRole('radio', { name: 'Catan' }));
}

async function expectEditorClosed(navigation) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
}

test('saves a new event as a draft without publishing it', async () => {
  const { api, navigation } = await renderEditor();
  await fillRequiredFields();
  await fillField('Entry fee', '7,50');

  await pressButton('Save as draft');

  await expectEditorClosed(navigation);
  expect(api.getRequests('POST /events')[0].body).toMatchObject({ gameId: 'catan', feeCents: 750 });
  expect(api.getRequests('POST /events/:id/publish')).toEqual([]);
});

test('reports the publication when a retry finds that it had succeeded', async () => {
  const { api } = await renderEditor({
    routes: { 'POST /events/:id/publish': buildErrorResponse(409, { message: 'Try again.' }) },
  });
  await fillRequiredFields();
  await pressButton('Publish');
  await screen.findByText('Try again.');
  api.setRoutes({ 'POST /events': ({ body }) => buildEvent(body) });

  await pressButton('Save as draft');

  expect(await screen.findByText('Event published')).toBeOnTheScreen();
});

test('the category narrows the game picker', async () => {
  await renderEditor();
  await pressButton(/^Category/);
  await userEvent.press(screen.getByRole('radio', { name: 'Board game' }));

  await pressButton(/^Game/);

  expect(screen.getByRole('radio')).toHaveAccessibleName(/Catan/);
});

test('states how many players a capacity change notifies', async () => {
  await renderEditor({
    event: buildEvent({ registeredCount: 32, waitlistCount: 3, guestCount: 2 }),
  });

  await pressButton('Increase Capacity');

  expect(screen.getByText('Saving will notify 33 players.')).toBeOnTheScreen();
});

test('applies an edit to later occurrences when asked', async () => {
  const { api, navigation } = await renderEditor({
    event: buildEvent({ laterOccurrenceCount: 3 }),
  });
  await fillField('Title', 'Legacy Night');
  await pressButton('Save changes');

  await pressButton(/This and later events/);

  await expectEditorClosed(navigation);
  const [{ query, body }] = api.getRequests('PATCH /events/:id');
  expect({ query, body }).toEqual({
    query: { scope: 'following' },
    body: { title: 'Legacy Night' },
  });
});

test('saves round settings with the event', async () => {
  const { api, navigation } = await renderEditor({ event: buildEvent() });
  await userEvent.press(screen.getByRole('switch', { name: /Run rounds/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Pods' }));

  await pressButton('Save changes');

  await expectEditorClosed(navigation);
  expect(api.getRequests('PUT /events/:id/round-settings')[0].body).toMatchObject({
    pairingSystem: 'pods',
    scoringPreset: 'victory_points',
  });
});

test('a refetch keeps typed text and updates the other fields', async () => {
  const event = buildEvent();
  const { api, queryClient } = await renderEditor({ event });
  await fillField('Title', 'Legacy Night');
  api.setRoutes({ 'GET /events/:id': { ...event, title: 'Renamed', format: 'Sealed' } });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByDisplayValue('Sealed')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Legacy Night')).toBeOnTheScreen();
});

test('keeps new round settings when only the other changes were saved', async () => {
  const event = buildEvent();
  const { api } = await renderEditor({ event });
  await userEvent.press(screen.getByRole('switch', { name: /Run rounds/ }));
  api.setRoutes({
    'GET /events/:id': { ...event, format: 'Sealed' },
    'PUT /events/:id/round-settings': buildErrorResponse(409),
  });

  await pressButton('Save changes');

  await screen.findByDisplayValue('Sealed');
  expect(screen.getByRole('switch', { name: /Run rounds/ })).toBeChecked();
});

test('a duplicate is saved as a new event', async () => {
  const event = buildEvent({ state: 'finalized' });
  const { api, navigation } = await renderEditor({ event, params: { duplicateEventId: event.id } });

  await pressButton('Save as draft');

  await expectEditorClosed(navigation);
  expect(api.getRequests('POST /events')[0].body.title).toBe(event.title);
});

test('cancels the event after a confirmation that counts its players', async () => {
  const { api, navigation } = await renderEditor({
    event: buildEvent({ registeredCount: 5, guestCount: 1 }),
  });
  await pressButton('Cancel event');
  await screen.findByText(/4 players will be notified/);

  await pressButton('Cancel event');

  await expectEditorClosed(navigation);
  expect(api.getRequests('POST /events/:id/cancel')).toHaveLength(1);
});

test('describes the cancellation of a series of drafts as a deletion', async () => {
  await renderEditor({ event: { ...draft, laterOccurrenceCount: 3 } });
  await pressButton('Delete draft');

  await pressButton(/This and later events/);

  expect(await screen.findByText('Delete this draft and 3 later dates?')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderEditor();
  await fillField('Title', 'Winter Catan Open');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('disables saving while offline', async () => {
  const { setOnline } = await renderEditor();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
