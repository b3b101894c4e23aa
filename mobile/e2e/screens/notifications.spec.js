import { expect, openApp, setAirplaneMode, test } from '../support';
import { openNotifications } from '../support/accountSteps';
import { getButton } from '../support/pageActions';

const LIST_URL = '**/api/me/notifications';

test('notification list', async ({ page, api, reviewScreen }) => {
  const organizer = await api.createOrganizer();
  const finishedEvent = await api.createEvent(organizer, { startsInHours: 1 });
  const [player] = await api.createRegisteredPlayers(finishedEvent, ['NovaFinch']);
  await api.completeEvent(organizer, finishedEvent, [player.registration]);
  const event = await api.createEvent(organizer, { title: 'Harbour Cup Qualifier', capacity: 2 });
  await api.createRegisteredPlayers(event, ['Quillon', 'mothlight']);
  await api.registerPlayer(player, event);
  await api.sendRequest(organizer, `PATCH /events/${event.id}`, { capacity: 4 });
  await api.sendRequest(player, 'POST /me/notifications/read');
  await api.sendRequest(organizer, `POST /events/${event.id}/cancel`);
  await openApp(page, player);
  await openNotifications(page);
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await reviewScreen('notifications');

  await setAirplaneMode(page, true);
  await expect(page.getByRole('alert').getByText(/^Offline/)).toBeVisible();
  await reviewScreen('notifications-offline');
});

test('notification list without items', async ({ page, api, reviewScreen }) => {
  const pendingRoutes = [];
  await page.route(LIST_URL, route => pendingRoutes.push(route));
  await openApp(page, await api.createPlayer());
  await openNotifications(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await reviewScreen('notifications-loading');

  const failRequest = route => route.fulfill({ status: 500 });
  await page.route(LIST_URL, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await reviewScreen('notifications-error');

  await page.unroute(LIST_URL);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await reviewScreen('notifications-empty');
});

test('crash screen after a render error', async ({ page, api, reviewScreen }) => {
  const items = [{ id: 'invalid', createdAt: 'not a date', readAt: 'not a date' }];
  await page.route(LIST_URL, route => route.fulfill({ json: { items, nextCursor: null } }));
  await openApp(page, await api.createPlayer());
  await openNotifications(page);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await reviewScreen('crash');
});
