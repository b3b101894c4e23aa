import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { EventDetailScreen } from './EventDetailScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildInstant,
  buildPage,
  buildRegistration,
  renderScreen,
} from '../../../../testing';
import { queryKeys } from '../../../api';
import { DAY_MS, MINUTE_MS } from '../../../utils/durations';

function renderEventDetail(event, { registrations = [], routes, ...options } = {}) {
  return renderScreen(EventDetailScreen, {
    params: { eventId: event.id },
    routeNames: ['StoreDetail'],
    routes: {
      'GET /events/:id': event,
      'GET /me/registrations': buildPage(registrations),
      ...routes,
    },
    ...options,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  ['Register', {}],
  ['Join waitlist', { capacity: 2, registeredCount: 2 }],
  ['Registration closed', { startsAt: buildInstant(29 * MINUTE_MS) }],
  ['Registration closed', { state: 'in_progress' }],
  ['Cancelled', { state: 'cancelled' }],
  ['Finished', { startsAt: buildInstant(-DAY_MS) }],
])('a player without a registration sees %p', async (expectedText, overrides) => {
  await renderEventDetail(buildEvent(overrides));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Registered', { status: 'registered' }, ['Cancel', 'Show QR']],
  ['Waitlisted #2', { status: 'waitlisted', waitlistPosition: 2 }, ['Leave']],
  ['Checked in', { status: 'checked_in' }, ['Show QR']],
])('the status %p has its own actions', async (statusText, overrides, expectedActions) => {
  const registration = buildRegistration(overrides);
  await renderEventDetail(registration.event, { registrations: [registration] });

  await screen.findByText(statusText);

  const actions = ['Cancel', 'Leave', 'Show QR'].filter(name =>
    screen.queryByRole('button', { name }),
  );
  expect(actions).toEqual(expectedActions);
});

test('a rejected registration shows the message of the server', async () => {
  const errorResponse = buildErrorResponse(409, { message: 'Registration has closed.' });
  await renderEventDetail(buildEvent(), {
    routes: { 'POST /events/:id/registrations': errorResponse },
  });

  await pressButton('Register');

  expect(await screen.findByText('Registration has closed.')).toBeOnTheScreen();
});

test('the QR code is available although the refetch after registering fails', async () => {
  const { event, ...registration } = buildRegistration();
  const { api } = await renderEventDetail(event, {
    routes: { 'POST /events/:id/registrations': registration },
  });
  await screen.findByRole('button', { name: 'Register' });
  api.setRoutes({ 'GET /me/registrations': buildErrorResponse(500) });

  await pressButton('Register');

  expect(await screen.findByRole('button', { name: 'Show QR' })).toBeOnTheScreen();
});

test('pulling to refresh also updates the registration', async () => {
  const registration = buildRegistration();
  const { api } = await renderEventDetail(registration.event, {
    registrations: [{ ...registration, status: 'waitlisted', waitlistPosition: 1 }],
  });
  await screen.findByText('Waitlisted #1');
  api.setRoutes({ 'GET /me/registrations': buildPage([registration]) });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

test('declining the confirmation keeps the registration', async () => {
  const registration = buildRegistration();
  const { api } = await renderEventDetail(registration.event, { registrations: [registration] });
  await pressButton('Cancel');

  await pressButton('Keep my seat');

  expect(api.getRequests('DELETE /registrations/:id')).toEqual([]);
});

test('cancelling after registration has closed warns that it is final', async () => {
  const event = buildEvent({ startsAt: buildInstant(20 * MINUTE_MS) });
  await renderEventDetail(event, { registrations: [buildRegistration({ event })] });

  await pressButton('Cancel');

  expect(screen.getByText(/you can’t join again/)).toBeOnTheScreen();
});

test('offline, an event opens from a saved search with Register disabled', async () => {
  const event = buildEvent();
  const queryData = [[queryKeys.search('events'), { pages: [buildPage([event])] }]];

  await renderEventDetail(event, { isOnline: false, queryData });

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
});

test('the store card opens the page of the store', async () => {
  const event = buildEvent();
  const { navigation } = await renderEventDetail(event);

  await pressButton(event.store.name);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'StoreDetail',
    params: { storeId: event.storeId },
  });
});
