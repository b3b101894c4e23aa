import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { EventManagementScreen } from './EventManagementScreen';
import { buildErrorResponse, buildInstant, buildPage, setUpLargeText } from '../../../../testing';
import {
  buildCheckedInRegistration,
  buildNumberedPlayers,
  buildOpenEvent,
  buildOrganizerRegistration,
  renderEventScreen,
} from '../../../../testing/counterFixtures';
import { DAY_MS } from '../../../utils/durations';

const players = ['Zoë Quill', 'Bramblejack'].map(displayName =>
  buildOrganizerRegistration({ displayName }),
);

function renderManagement(options) {
  return renderEventScreen(EventManagementScreen, {
    event: buildOpenEvent(),
    registrations: players,
    ...options,
  });
}

async function renderOfflineManagement(options) {
  const environment = await renderManagement(options);
  await screen.findByText('Zoë Quill');
  await environment.setOnline(false);
  return environment;
}

async function typeGuestName(displayName) {
  await userEvent.press(await screen.findByRole('button', { name: 'Add walk-in' }));
  await userEvent.paste(screen.getByLabelText('Guest’s name'), displayName);
}

// FlashList renders on animation frames, which would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the name search ignores case and accents', async () => {
  await renderManagement();

  fireEvent.changeText(await screen.findByLabelText('Check in by name'), 'ZOE');

  expect(screen.getByText('Zoë Quill')).toBeOnTheScreen();
  expect(screen.queryByText('Bramblejack')).toBeNull();
});

test('a search without a match offers that name as a walk-in', async () => {
  await renderManagement();
  fireEvent.changeText(await screen.findByLabelText('Check in by name'), 'Ada Lovelace');

  await userEvent.press(screen.getByRole('button', { name: 'Add as a walk-in' }));

  expect(screen.getByLabelText('Guest’s name')).toHaveDisplayValue('Ada Lovelace');
});

test('players of the same name are distinguished by level', async () => {
  const registrations = [2, 7].map(level =>
    buildOrganizerRegistration({ displayName: 'Sam', level }),
  );

  await renderManagement({ registrations });

  expect(await screen.findByText(/^Level 2 · Joined/)).toBeOnTheScreen();
  expect(screen.getByText(/^Level 7 · Joined/)).toBeOnTheScreen();
});

test('the waitlist is in waitlist order, not name order', async () => {
  const registrations = players.map((player, index) => ({
    ...player,
    status: 'waitlisted',
    waitlistPosition: index + 1,
  }));

  await renderManagement({ registrations });

  const [firstButton] = await screen.findAllByRole('button', { name: /^Admit/ });
  expect(firstButton).toHaveAccessibleName('Admit Zoë Quill');
});

test('after check-in closes, an absent player can be admitted but not checked in', async () => {
  await renderManagement({
    event: buildOpenEvent({ state: 'in_progress', startsAt: buildInstant(-DAY_MS) }),
  });

  expect(await screen.findByRole('button', { name: 'Admit Zoë Quill' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Check in Zoë Quill' })).toBeNull();
});

test('Start event is disabled, with the time, before check-in opens', async () => {
  await renderManagement({ event: buildOpenEvent({ startsAt: buildInstant(DAY_MS) }) });

  expect(await screen.findByRole('button', { name: 'Start event' })).toBeDisabled();
  expect(screen.getByText(/^Check in and start from/)).toBeOnTheScreen();
});

test.each([
  [13, 1],
  [15, 0],
])('%i days after finalizing there are %i Reopen buttons', async (ageDays, expectedCount) => {
  await renderManagement({
    event: buildOpenEvent({ state: 'finalized', finalizedAt: buildInstant(-ageDays * DAY_MS) }),
    routes: { 'GET /events/:id/standings': buildPage() },
  });

  await screen.findByText('Registrations');
  expect(screen.queryAllByRole('button', { name: 'Reopen event' })).toHaveLength(expectedCount);
});

test("a rejected guest shows the server's message and keeps the name", async () => {
  const message = 'This event has been finalized.';
  await renderManagement({
    routes: { 'POST /events/:id/guests': buildErrorResponse(409, { message }) },
  });
  await typeGuestName('Ada');

  await userEvent.press(screen.getByRole('button', { name: 'Add guest' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Guest’s name')).toHaveDisplayValue('Ada');
});

test('closing the walk-in sheet asks about a typed name', async () => {
  await renderManagement();
  await typeGuestName('Ada');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard this name?')).toBeOnTheScreen();
});

test('a row stays in the To arrive tab after its check-in', async () => {
  await renderOfflineManagement();
  await userEvent.press(screen.getByRole('tab', { name: /^To arrive/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Check in Bramblejack' }));

  expect(screen.getByText('Bramblejack')).toBeOnTheScreen();
});

test('Admit is disabled while its request is in progress', async () => {
  await renderManagement({
    registrations: [{ ...players[0], status: 'waitlisted', waitlistPosition: 1 }],
    routes: { 'POST /registrations/:id/admission': () => new Promise(() => {}) },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Admit Zoë Quill' }));

  expect(screen.getByRole('button', { name: 'Admit Zoë Quill' })).toBeDisabled();
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

test('a failed action names its player', async () => {
  await renderManagement({ routes: { 'PATCH /registrations/:id': buildErrorResponse(500) } });
  await userEvent.press(await screen.findByText('Zoë Quill'));

  await userEvent.press(screen.getByRole('button', { name: /fee as paid$/ }));

  expect(await screen.findByText(/^Couldn’t update Zoë Quill\./)).toBeOnTheScreen();
});

test('the scanner stays available when the list fails to load', async () => {
  await renderManagement({ routes: { 'GET /events/:id/registrations': buildErrorResponse(500) } });

  expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeEnabled();
});

test.each([
  ['while check-in is open', true, {}],
  [
    'before check-in opens',
    false,
    { startsAt: buildInstant(DAY_MS), endsAt: buildInstant(2 * DAY_MS) },
  ],
])(
  'without the list and %s, the scan note’s presence is %s',
  async (description, isNoteExpected, schedule) => {
    await renderManagement({
      event: buildOpenEvent(schedule),
      routes: { 'GET /events/:id/registrations': buildErrorResponse(500) },
    });

    await screen.findByRole('button', { name: 'Scan QR' });

    expect(screen.queryByText(/^You can still scan/) !== null).toBe(isNoteExpected);
  },
);

describe('offline', () => {
  test('a check-in by name is queued', async () => {
    await renderOfflineManagement();

    await userEvent.press(screen.getByRole('button', { name: 'Check in Zoë Quill' }));

    expect(screen.getByText('1 check-in queued')).toBeOnTheScreen();
    expect(screen.getByText(/^Checked in · .* · Queued$/)).toBeOnTheScreen();
  });

  test('undoing a queued check-in removes it from the queue', async () => {
    await renderOfflineManagement();
    await userEvent.press(screen.getByRole('button', { name: 'Check in Zoë Quill' }));
    await userEvent.press(screen.getByText('Zoë Quill'));

    await userEvent.press(screen.getByRole('button', { name: 'Undo check-in' }));

    expect(screen.queryByText('1 check-in queued')).toBeNull();
  });

  test('a check-in whose response was lost cannot be undone', async () => {
    const { api } = await renderManagement({
      routes: { 'POST /checkins': () => api.setReachable(false) },
    });
    await userEvent.press(await screen.findByRole('button', { name: 'Check in Zoë Quill' }));
    await screen.findByText('Offline – will sync later');

    await userEvent.press(screen.getByText('Zoë Quill'));

    expect(screen.getByRole('button', { name: 'Undo check-in' })).toBeDisabled();
  });

  test('a check-in that syncs while its menu is open is undone on the server', async () => {
    const { api, setOnline } = await renderOfflineManagement({
      routes: {
        'POST /checkins': buildCheckedInRegistration(players[0]),
        'DELETE /registrations/:id/checkin': null,
      },
    });
    await userEvent.press(screen.getByRole('button', { name: 'Check in Zoë Quill' }));
    await userEvent.press(screen.getByText('Zoë Quill'));
    await setOnline(true);
    await waitFor(() => expect(api.getRequests('POST /checkins')).toHaveLength(1));

    await userEvent.press(screen.getByRole('button', { name: 'Undo check-in' }));

    await screen.findByText('Check-in undone');
    expect(api.getRequests('DELETE /registrations/:id/checkin')).toHaveLength(1);
  });

  test.each(['Start event', 'Add walk-in'])('%s is disabled', async name => {
    await renderOfflineManagement();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('with 512 players', () => {
  const registrations = buildNumberedPlayers(512, buildOrganizerRegistration);

  test('only the visible rows render', async () => {
    await renderManagement({ registrations });

    expect((await screen.findAllByText(/^Player \d+$/)).length).toBeLessThan(30);
  });

  test('a search with over 100 matches renders only the visible rows', async () => {
    await renderManagement({ registrations });

    fireEvent.changeText(await screen.findByLabelText('Check in by name'), 'player 4');

    expect(screen.getByText('Player 40')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Player \d+$/).length).toBeLessThan(30);
  });
});

describe('with text at 200%', () => {
  setUpLargeText();

  test('a row omits the avatar', async () => {
    await renderManagement();

    await screen.findByText('Zoë Quill');
    expect(screen.queryByText('Z', { includeHiddenElements: true })).toBeNull();
  });
});
