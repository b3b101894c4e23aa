import { callControl, expect, openApp, setServerReachable, test } from './support';
import { openNotifications } from './support/accountSteps';
import { getButton } from './support/pageActions';

const DAY_MS = 86_400_000;

const addDay = instant => new Date(Date.parse(instant) + DAY_MS).toISOString();

async function getReminderDates(page) {
  const reminders = await callControl(page, 'getScheduledNotifications');
  return reminders.map(({ date }) => date);
}

async function getDisplayedTypes(page) {
  const messages = await callControl(page, 'getDisplayedNotifications');
  return messages.map(({ data }) => data.type);
}

/** Opens the app as a player whose event starts in 30 hours. */
async function openAsRegisteredPlayer(page, api) {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, { startsInHours: 30 });
  const [player] = await api.createRegisteredPlayers(event, ['NovaFinch']);
  await openApp(page, player);
  await expect.poll(() => getReminderDates(page)).toHaveLength(2);
  return {
    organizer,
    event,
    cancelEvent: () => api.sendRequest(organizer, `POST /events/${event.id}/cancel`),
  };
}

test('an event cancelled 30 hours ahead gives one notification and no reminder', async ({
  page,
  api,
}) => {
  const { cancelEvent } = await openAsRegisteredPlayer(page, api);

  await cancelEvent();

  await expect.poll(() => getReminderDates(page)).toEqual([]);
  await expect.poll(() => getDisplayedTypes(page)).toEqual(['event_cancelled']);
});

test('moving the start by a day moves both reminders', async ({ page, api }) => {
  const { organizer, event } = await openAsRegisteredPlayer(page, api);
  const previousDates = await getReminderDates(page);

  await api.sendRequest(organizer, `PATCH /events/${event.id}`, {
    startsAt: addDay(event.startsAt),
    endsAt: addDay(event.endsAt),
  });

  await expect.poll(() => getReminderDates(page)).toEqual(previousDates.map(addDay));
});

test('a notification made while the app was closed shows exactly once', async ({ page, api }) => {
  const { cancelEvent } = await openAsRegisteredPlayer(page, api);
  // Leaving the preview's page closes the app.
  await page.goto('/api/health');
  await cancelEvent();

  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await page.goto('/');
    await getButton(page, 'Notifications, 1 unread').waitFor();
    await callControl(page, 'runBackgroundFetch');
  }

  expect(await getDisplayedTypes(page)).toEqual(['event_cancelled']);
});

test('opening the list clears the bell’s unread mark', async ({ page, api }) => {
  const { cancelEvent } = await openAsRegisteredPlayer(page, api);
  await cancelEvent();
  await getButton(page, 'Notifications, 1 unread').waitFor();

  await openNotifications(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('pressing a reminder opens its event', async ({ page, api }) => {
  const { event } = await openAsRegisteredPlayer(page, api);
  const [reminder] = await callControl(page, 'getScheduledNotifications');

  await callControl(page, 'pressNotification', reminder.data);

  await expect(page.getByText(event.description)).toBeVisible();
});

test('an organizer is notified when the store is approved', async ({ page, api }) => {
  const organizer = await api.createOrganizer({ isApproved: false });
  await openApp(page, organizer);
  await page.getByText('Pending approval').first().waitFor();

  await api.approveStore(organizer.storeId);

  await expect.poll(() => getDisplayedTypes(page)).toEqual(['store_approved']);
  await expect(page.getByText('Pending approval')).toHaveCount(0);
});

test('a notification made during an outage arrives once the server is back', async ({
  page,
  api,
}) => {
  const { cancelEvent } = await openAsRegisteredPlayer(page, api);
  await setServerReachable(page, false);
  await page.getByText('Offline – showing saved data').waitFor();
  await cancelEvent();

  await setServerReachable(page, true);

  await expect.poll(() => getDisplayedTypes(page)).toEqual(['event_cancelled']);
  await expect(page.getByText('Offline – showing saved data')).toBeHidden();
});
