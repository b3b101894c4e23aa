import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DashboardScreen } from './DashboardScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildInstant,
  buildOrganizer,
  buildPage,
  buildStore,
  renderScreen,
} from '../../../../testing';
import { HOUR_MS } from '../../../utils/durations';

// FlashList sets state in an animation frame, which a real timer would run outside `act`.
beforeEach(() => jest.useFakeTimers());

const ZERO_COUNTS = { draft: 0, published: 0, inProgress: 0, overdue: 0 };

function renderDashboard({ store = buildStore(), events = [], counts, routes } = {}) {
  return renderScreen(DashboardScreen, {
    user: buildOrganizer(),
    routeNames: ['EventEditor', 'EventManagement', 'ResultsEntry'],
    routes: {
      'GET /stores/:id': store,
      'GET /me/store/events': buildPage(events, { counts: { ...ZERO_COUNTS, ...counts } }),
      'GET /events/:id': events[0],
      'GET /events/:id/registrations': buildPage(),
      ...routes,
    },
  });
}

test.each(['pending', 'suspended'])(
  'shows a %s store as pending with hidden events',
  async status => {
    await renderDashboard({ store: buildStore({ status }), events: [buildEvent()] });

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Pending approval' })).toBeOnTheScreen();
  },
);

test('saves the registration lists of the events that start within 24 hours', async () => {
  const { api } = await renderDashboard({
    events: [1, 23, 25].map(hourCount =>
      buildEvent({ startsAt: buildInstant(hourCount * HOUR_MS), checkedInCount: 0 }),
    ),
  });

  await screen.findByRole('button', { name: 'Scan QR' });

  await waitFor(() => expect(api.getRequests('GET /events/:id/registrations')).toHaveLength(2));
});

test('leads to the results of a running event once its check-in has closed', async () => {
  const event = buildEvent({ state: 'in_progress', startsAt: buildInstant(-5 * HOUR_MS) });
  const { navigation } = await renderDashboard({ events: [event] });

  await userEvent.press(await screen.findByRole('button', { name: 'Enter results' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ResultsEntry',
    params: { eventId: event.id },
  });
});

test.each([
  ['draft', 'EventEditor'],
  ['published', 'EventManagement'],
])('opens a %s event in %s', async (state, expectedRouteName) => {
  const event = buildEvent({ state });
  const { navigation } = await renderDashboard({ events: [event] });

  await userEvent.press(await screen.findByRole('button', { name: /Modern Showdown/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: expectedRouteName,
    params: { eventId: event.id },
  });
});

test('lists overdue events in their own tab', async () => {
  const { api } = await renderDashboard({ counts: { published: 2, overdue: 2 } });

  await userEvent.press(await screen.findByRole('tab', { name: /Needs results/ }));

  expect(api.getRequests('GET /me/store/events').at(-1).query.isOverdue).toBe(true);
});

test('keeps New event available when the list fails to load', async () => {
  await renderDashboard({ routes: { 'GET /me/store/events': buildErrorResponse(500) } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New event' })).toBeEnabled();
});
