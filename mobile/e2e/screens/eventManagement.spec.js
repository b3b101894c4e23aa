import { expect, openApp, setAirplaneMode, test } from '../support';
import { createOpenEvent, openEventManagement } from '../support/counter';
import { getVisibleText, pressButton, pressDialogButton } from '../support/pageActions';
import { reviewLoadFailure } from '../support/requestFaults';

const PLAYER_NAMES = [
  'Bramblejack',
  'mothlight',
  'Sam',
  '山田太郎',
  'Wolfeschlegelsteinhausen',
  'Emberwick',
  'Sam',
  'PixelDruid',
];
const LONG_TITLE =
  'Regional Championship Qualifier: Modern Showdown with Side Events and Prize Wall';

test('event management with players, online and offline', async ({ api, page, reviewScreen }) => {
  const { organizer, event, registrations } = await createOpenEvent(api, PLAYER_NAMES, {
    capacity: 7,
  });
  for (const registration of registrations.slice(0, 3)) {
    await api.checkInRegistration(organizer, registration);
  }
  await api.sendRequest(organizer, `PATCH /registrations/${registrations[0].id}`, {
    feePaid: true,
  });
  await api.sendRequest(organizer, `POST /events/${event.id}/guests`, {
    displayName: 'GoblinAunt',
    raiseCapacity: true,
  });
  await openEventManagement(page, organizer);
  await expect(page.getByText('GoblinAunt')).toBeVisible();
  await reviewScreen('management');

  await pressButton(page, 'Add walk-in');
  await reviewScreen('management-walk-in');
  await pressDialogButton(page, 'Close');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Check in Emberwick');
  await expect(getVisibleText(page, '1 check-in queued')).toBeVisible();
  await reviewScreen('management-offline');

  await pressButton(page, /^Emberwick/);
  await expect(page.getByRole('button', { name: 'Undo check-in' })).toBeEnabled();
  await reviewScreen('management-player-menu');
});

test('event menu, announcement and finalized event', async ({ api, page, reviewScreen }) => {
  const { organizer, event, registrations } = await createOpenEvent(api, PLAYER_NAMES.slice(0, 5), {
    title: LONG_TITLE,
  });
  await openEventManagement(page, organizer);
  await pressButton(page, 'Event actions');
  await reviewScreen('management-menu');

  await pressDialogButton(page, 'Send an announcement');
  await expect(page.getByLabel('Message')).toBeVisible();
  await reviewScreen('announcement');

  await setAirplaneMode(page, true);
  await expect(page.getByRole('button', { name: 'Send announcement' })).toBeDisabled();
  await reviewScreen('announcement-offline');

  await setAirplaneMode(page, false);
  await pressButton(page, 'Close');
  await api.completeEvent(organizer, event, registrations);
  await expect(page.getByText('+100 XP')).toBeVisible();
  await reviewScreen('management-finalized');
});

test('a future event with rounds, then cancelled', async ({ api, page, reviewScreen }) => {
  const { organizer, event } = await createOpenEvent(api, PLAYER_NAMES.slice(0, 3), {
    startsInHours: 72,
    capacity: 2,
  });
  await api.sendRequest(organizer, `PUT /events/${event.id}/round-settings`, {
    pairingSystem: 'swiss',
    scoringPreset: 'best_of_three',
    roundCount: 3,
    roundDurationMinutes: 50,
    topCutSize: 0,
  });
  await openApp(page, organizer);
  await pressButton(page, /Modern Showdown/);
  await expect(page.getByRole('button', { name: /^Rounds/ })).toBeVisible();
  await reviewScreen('management-future');

  await pressButton(page, 'Event actions');
  await pressDialogButton(page, 'Cancel event');
  await expect(page.getByText('Cancel this event?')).toBeVisible();
  await pressDialogButton(page, 'Cancel event');
  await expect(page.getByText('This event was cancelled')).toBeVisible();
  await reviewScreen('management-cancelled');
});

test('event management loading, failed and empty', async ({ api, page, reviewScreen }) => {
  const { organizer } = await createOpenEvent(api, []);
  await reviewLoadFailure(
    { page, reviewScreen },
    'management',
    '**/api/events/*/registrations',
    () => openEventManagement(page, organizer),
  );
  await expect(page.getByText('No players yet')).toBeVisible();
  await reviewScreen('management-empty');
});
