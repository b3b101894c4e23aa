import { expect, openApp, setAirplaneMode, test } from '../support';
import { getButton, openTab } from '../support/pageActions';
import { openEvent } from '../support/player';
import { holdRequests } from '../support/requestFaults';

const LONG_TITLE =
  'Midwest Regional Championship Qualifier and Winter Charity Open, 第二回 Weekend One';

test('Event detail, from Register to the pass', async ({ api, page, reviewScreen }) => {
  const event = await api.createEvent(await api.createOrganizer(), { capacity: 6 });
  await api.createRegisteredPlayers(event, ['Bramblejack', 'Quillon', 'mothlight', 'Emberwick']);
  await openEvent(page, await api.createPlayer(), event);
  await expect(getButton(page, 'Register')).toBeVisible();
  await reviewScreen('event-detail');

  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Show QR')).toBeVisible();
  await reviewScreen('event-detail-registered');

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Give up your seat?')).toBeVisible();
  await reviewScreen('event-detail-cancellation');

  await getButton(page, 'Keep my seat').click();
  await getButton(page, 'Show QR').click();
  await expect(page.getByLabel('Check-in QR code')).toBeVisible();
  await reviewScreen('pass');
});

test('Event detail when full, offline and cancelled, and its report form', async ({
  api,
  page,
  reviewScreen,
}) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, {
    gameId: 'kill-team',
    title: LONG_TITLE,
    capacity: 2,
    feeCents: 0,
  });
  await api.createRegisteredPlayers(event, ['Bramblejack', 'Quillon', 'mothlight']);
  await openEvent(page, await api.createPlayer(), event);
  await expect(page.getByText('1 on the waitlist')).toBeVisible();
  await setAirplaneMode(page, true);
  await expect(getButton(page, 'Join waitlist')).toBeDisabled();
  await reviewScreen('event-detail-offline');

  await setAirplaneMode(page, false);
  await getButton(page, 'Join waitlist').click();
  await expect(page.getByText('Waitlisted #2')).toBeVisible();
  await reviewScreen('event-detail-waitlisted');

  await api.sendRequest(organizer, `POST /events/${event.id}/cancel`);
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await reviewScreen('event-detail-cancelled');

  await getButton(page, 'Report this event').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Tell us what’s wrong.')).toBeVisible();
  await reviewScreen('report');
});

test('My events while loading, failed, empty and filled', async ({ api, page, reviewScreen }) => {
  const player = await api.createPlayer();
  await page.route('**/api/me/registrations', route => route.fulfill({ status: 500 }));
  const releaseRequests = await holdRequests(page, '**/api/me/registrations');
  await openApp(page, player);
  await openTab(page, 'My events');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await reviewScreen('my-events-loading');

  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await reviewScreen('my-events-error');

  await page.unroute('**/api/me/registrations');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await reviewScreen('my-events-empty');

  const organizer = await api.createOrganizer();
  const fullEvent = await api.createEvent(organizer, {
    gameId: 'catan',
    title: 'Harbour Cup Qualifier',
    startsInHours: 25,
    capacity: 2,
  });
  await api.createRegisteredPlayers(fullEvent, ['Bramblejack', 'Quillon']);
  await api.registerPlayer(player, fullEvent);
  await api.registerPlayer(player, await api.createEvent(organizer, { startsInHours: 0.7 }));
  await api.registerPlayer(
    player,
    await api.createEvent(organizer, { gameId: 'kill-team', title: LONG_TITLE }),
  );
  await page.reload();
  await openTab(page, 'My events');
  await expect(page.getByText('Waitlisted #1')).toBeVisible();
  await reviewScreen('my-events');
});

test('My events and Event detail during a round', async ({ api, page, reviewScreen }) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, {
    startsInHours: 1,
    description: 'Bring a printed deck list. '.repeat(12),
  });
  const players = await api.createRegisteredPlayers(event, ['NovaFinch', 'Quillon']);
  await api.sendRequest(organizer, `PUT /events/${event.id}/round-settings`, {
    pairingSystem: 'swiss',
    scoringPreset: 'best_of_three',
    roundCount: 3,
    roundDurationMinutes: 50,
    topCutSize: 0,
  });
  await api.startEvent(
    organizer,
    event,
    players.map(player => player.registration),
  );
  await api.sendRequest(organizer, `POST /events/${event.id}/rounds`);
  await openApp(page, players[0]);
  await openTab(page, 'My events');
  await expect(page.getByRole('button', { name: 'Table 1' })).toBeVisible();
  await reviewScreen('my-events-live');

  await page.getByRole('button', { name: event.title }).click();
  await page.getByText(event.description).evaluate(element => element.scrollIntoView());
  await expect(page.getByText('3 rounds · best of three')).toBeVisible();
  await reviewScreen('event-detail-live');
});

test('an expired pass, and Event detail while loading and closed', async ({
  api,
  page,
  reviewScreen,
}) => {
  // Outside the search radius, so that no saved list has a copy of the event.
  const organizer = await api.createOrganizer({ distanceKm: 60 });
  const event = await api.createEvent(organizer, { startsInHours: 1 });
  const [player] = await api.createRegisteredPlayers(event, ['NovaFinch']);
  await api.startEvent(organizer, event);
  await openApp(page, player);
  await openTab(page, 'My events');
  await getButton(page, 'Show QR').click();
  await api.sendRequest(organizer, `POST /registrations/${player.registration.id}/removal`);
  await expect(page.getByText('This pass has expired')).toBeVisible();
  await reviewScreen('pass-expired');

  const releaseRequests = await holdRequests(page, `**/api/events/${event.id}`);
  await getButton(page, 'Go back').click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: event.title }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await reviewScreen('event-detail-loading');

  releaseRequests();
  await expect(page.getByText('Registration closed')).toBeVisible();
  await reviewScreen('event-detail-closed');
});
