import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NotificationsScreen } from './NotificationsScreen';
import {
  buildErrorResponse,
  buildInstant,
  buildNotification,
  buildPage,
  renderScreen,
} from '../../../../testing';

function renderNotifications(response) {
  return renderScreen(NotificationsScreen, {
    routes: { 'GET /me/notifications': response, 'POST /me/notifications/read': null },
    routeNames: ['EventDetail'],
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('marks notifications as read up to the newest one shown', async () => {
  const notifications = [buildNotification(), buildNotification()];

  const { api } = await renderNotifications(buildPage(notifications));

  await waitFor(() =>
    expect(api.getRequests('POST /me/notifications/read')).toMatchObject([
      { body: { latestId: notifications[0].id } },
    ]),
  );
});

test('keeps a notification under New after it is marked as read', async () => {
  const notification = buildNotification();
  const readNotification = { ...notification, title: 'Now read', readAt: buildInstant() };
  const getPage = jest
    .fn()
    .mockReturnValueOnce(buildPage([notification]))
    .mockReturnValue(buildPage([readNotification]));

  await renderNotifications(getPage);

  await screen.findByText('Now read');
  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

test('opens the event of a pressed notification', async () => {
  const notification = buildNotification();
  const { navigation } = await renderNotifications(buildPage([notification]));

  await userEvent.press(await screen.findByRole('button', { name: /You got a seat/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: notification.eventId },
  });
});

test('shows a notification of an unknown type', async () => {
  await renderNotifications(buildPage([buildNotification({ type: 'new_type', title: 'News' })]));

  expect(await screen.findByText('News')).toBeOnTheScreen();
});

test('loads the list when a failed request is retried', async () => {
  const { api } = await renderNotifications(buildErrorResponse(500));
  api.setRoutes({ 'GET /me/notifications': buildPage() });

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('offers a retry when the next page fails', async () => {
  const firstPage = buildPage([buildNotification({ readAt: buildInstant(0) })], {
    nextCursor: 'cursor-1',
  });

  await renderNotifications(({ query }) => (query.cursor ? buildErrorResponse(500) : firstPage));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
