import { openApp, setAirplaneMode, test } from '../support';
import { createOpenEvent } from '../support/counter';
import { expectText } from '../support/pageActions';
import { reviewLoadFailure } from '../support/requestFaults';

const UPCOMING_EVENTS = [
  { title: 'Sunday League', gameId: 'catan', capacity: 4, startsInHours: 50 },
  { title: 'Winter Clash', gameId: 'kill-team', startsInHours: 120 },
  {
    title: 'Чемпионат Среднего Запада: the Regional Championship Qualifier and Trade Weekend',
    capacity: 512,
    startsInHours: 900,
  },
];

async function createUpcomingEvents(api, organizer) {
  return Promise.all(UPCOMING_EVENTS.map(fields => api.createEvent(organizer, fields)));
}

test('dashboard with today’s event', async ({ api, page, reviewScreen }) => {
  const organizer = await api.createOrganizer();
  const [league] = await createUpcomingEvents(api, organizer);
  await api.createRegisteredPlayers(league, ['Quillon', 'mothlight', 'Emberwick']);
  const event = await api.createEvent(organizer, { startsInHours: 0.7 });
  const [player] = await api.createRegisteredPlayers(event, ['NovaFinch', 'Bramblejack']);
  await api.checkInRegistration(organizer, player.registration);
  await openApp(page, organizer);
  await expectText(page, 'Until start');
  await reviewScreen('dashboard');

  await setAirplaneMode(page, true);
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expectText(page, 'Can’t reach Turnout');
  await reviewScreen('dashboard-offline');
});

test('dashboard of a pending store', async ({ api, page, reviewScreen }) => {
  const organizer = await api.createOrganizer({ name: 'Pip & Pawn', isApproved: false });
  await createUpcomingEvents(api, organizer);
  await openApp(page, organizer);
  await expectText(page, 'Hidden');
  await reviewScreen('dashboard-pending');

  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expectText(page, 'No drafts');
  await reviewScreen('dashboard-empty');
});

test('dashboard while loading, after a failed load and with a finished event', async ({
  api,
  page,
  reviewScreen,
}) => {
  const { organizer, event, registrations } = await createOpenEvent(api, ['NovaFinch', 'Quillon']);
  await api.completeEvent(organizer, event, registrations);
  await reviewLoadFailure({ page, reviewScreen }, 'dashboard', '**/api/stores/*', () =>
    openApp(page, organizer),
  );

  await page.getByRole('tab', { name: 'Finished' }).click();
  await expectText(page, '2 players');
  await reviewScreen('dashboard-finished');
});
