import { expect, openApp, setAirplaneMode, test } from '../support';
import {
  clickButton,
  clickDialogButton,
  createOpenEvent,
  getVisibleText,
  openEventManagement,
  reviewLoadFailure,
} from '../support/counter';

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

  await clickButton(page, 'Add walk-in');
  await reviewScreen('management-walk-in');
  await clickDialogButton(page, 'Close');

  await setAirplaneMode(page, true);
  await clickButton(page, 'Check in Emberwick');
  await expect(getVisibleText(page, '1 check-in queued')).toBeVisible();
  await reviewScreen('management-offline');

  await clickButton(page, /^Emberwick/);
  await expect(page.getByRole('button', { name: 'Undo check-in' })).toBeEnabled();
  await reviewScreen('management-player-menu');
});

test('event menu, announcement and finalized event', async ({ api, page, reviewScreen }) => {
  const { organizer, event, registrations } = await createOpenEvent(api, PLAYER_NAMES.slice(0, 5), {
    title: LONG_TITLE,
  });
  await openEventManagement(page, organizer);
  await clickButton(page, 'Event actions');
  await reviewScreen('management-menu');

  await clickDialogButton(page, 'Send an announcement');
  await expect(page.getByLabel('Message')).toBeVisible();
  await reviewScreen('announcement');

  await setAirplaneMode(page, true);
  await expect(page.getByRole('button', { name: 'Send announcement' })).toBeDisabled();
  await reviewScreen('announcement-offline');

  await setAirplaneMode(page, false);
  await clickButton(page, 'Close');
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
  await clickButton(page, /Modern Showdown/);
  await expect(page.getByRole('button', { name: /^Rounds/ })).toBeVisible();
  await reviewScreen('management-future');

  await clickButton(page, 'Event actions');
  await clickDialogButton(page, 'Cancel event');
  await expect(page.getByText('Cancel this event?')).toBeVisible();
  await clickDialogButton(page, 'Cancel event');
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
