import { screen, userEvent } from '@testing-library/react-native';

import { RepeatEventScreen } from './RepeatEventScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildInstant,
  buildOrganizer,
  buildPage,
  renderScreen,
} from '../../../../testing';
import { DAY_MS } from '../../../utils/durations';

async function renderRepetition({ startsInDays = 7, state = 'published', params, routes } = {}) {
  const event = buildEvent({ state, startsAt: buildInstant(startsInDays * DAY_MS) });
  const view = await renderScreen(RepeatEventScreen, {
    params: { eventId: event.id, ...params },
    user: buildOrganizer(),
    routes: { 'GET /events/:id': event, 'POST /events/:id/occurrences': buildPage(), ...routes },
  });
  await screen.findByLabelText('Number of repeats');
  return view;
}

async function renderWithCount(countText) {
  const view = await renderRepetition();
  await userEvent.paste(screen.getByLabelText('Number of repeats'), countText);
  return view;
}

test('sends the chosen interval and count', async () => {
  const { api } = await renderWithCount('3');
  await userEvent.press(screen.getByRole('radio', { name: '2 weeks' }));

  await userEvent.press(screen.getByRole('button', { name: 'Add 3 events' }));

  await screen.findByText('3 events added');
  expect(api.getRequests('POST /events/:id/occurrences')[0].body).toEqual({
    intervalWeeks: 2,
    occurrenceCount: 3,
  });
});

test('rejects more than 26 repeats', async () => {
  await renderWithCount('27');

  expect(screen.getByText('Choose 1 to 26 repeats.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add events' })).toBeDisabled();
});

test('says how many repeats fit within 2 years', async () => {
  await renderWithCount('26');

  await userEvent.press(screen.getByRole('radio', { name: '4 weeks' }));

  expect(screen.getByText(/^Choose 1 to 25 repeats\..*2 years ahead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add events' })).toBeDisabled();
});

test('the default count stays within 2 years', async () => {
  await renderRepetition({ startsInDays: 707 });

  expect(screen.getByRole('button', { name: 'Add 3 events' })).toBeEnabled();
});

test.each([
  [728, /2 years ahead/],
  [-10, /The next date has passed/],
])('an event that starts in %i days cannot repeat weekly', async (startsInDays, expectedReason) => {
  await renderRepetition({ startsInDays });

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add events' })).toBeDisabled();
});

test('the dates cannot change after a failed publication', async () => {
  await renderRepetition({
    state: 'draft',
    params: { shouldPublish: true },
    routes: { 'POST /events/:id/publish': buildErrorResponse(500) },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Publish 9 events' }));

  await screen.findByText(/^Publishing was interrupted/);
  expect(screen.getByRole('radio', { name: '2 weeks' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Increase Number of repeats' })).toBeDisabled();
});
