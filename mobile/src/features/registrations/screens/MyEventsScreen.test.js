import { screen, userEvent } from '@testing-library/react-native';

import { MyEventsScreen } from './MyEventsScreen';
import { buildEvent, buildPage, buildRegistration, renderScreen } from '../../../../testing';
import { buildHistoryEntry } from '../../../../testing/progressionFixtures';

function renderMyEvents({ registrations = [], history = [] } = {}) {
  return renderScreen(MyEventsScreen, {
    routeNames: ['Map', 'QrCode'],
    routes: {
      'GET /me/registrations': buildPage(registrations),
      'GET /me/history': buildPage(history, { totalCount: history.length }),
    },
  });
}

beforeEach(() => jest.useFakeTimers());

test('Show QR opens the pass of the registration', async () => {
  const registration = buildRegistration();
  const { navigation } = await renderMyEvents({ registrations: [registration] });

  await userEvent.press(await screen.findByRole('button', { name: 'Show QR' }));

  expect(navigation.getCurrentRoute().params).toEqual({ registrationId: registration.id });
});

test('a waitlisted player sees their position and no QR action', async () => {
  await renderMyEvents({
    registrations: [buildRegistration({ status: 'waitlisted', waitlistPosition: 2 })],
  });

  expect(await screen.findByText('Waitlisted #2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show QR' })).not.toBeOnTheScreen();
});

test('a waitlisted player is sent to the counter once the event has started', async () => {
  const event = buildEvent({ state: 'in_progress' });

  await renderMyEvents({
    registrations: [buildRegistration({ event, status: 'waitlisted', waitlistPosition: 1 })],
  });

  expect(await screen.findByText('Ask for a seat at the counter.')).toBeOnTheScreen();
});

test('the empty state leads to the map', async () => {
  const { navigation } = await renderMyEvents();

  await userEvent.press(await screen.findByRole('button', { name: 'Find events' }));

  expect(navigation.getCurrentRoute().name).toBe('Map');
});

test.each([
  [{}, /2nd of 20\+240 XP/],
  [{ status: 'no_show', placement: null, xpAwarded: 0 }, /No-show0 XP/],
])('History shows the outcome of %j', async (overrides, expectedText) => {
  await renderMyEvents({ history: [buildHistoryEntry(overrides)] });

  await userEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(await screen.findByRole('button', { name: 'Modern Showdown' })).toHaveTextContent(
    expectedText,
  );
});
