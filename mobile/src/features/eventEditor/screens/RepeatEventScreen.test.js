import { screen, userEvent } from '@testing-library/react-native';

import { RepeatEventScreen } from './RepeatEventScreen';
import { buildEvent, buildOrganizer, buildPage, renderScreen } from '../../../../testing';

async function renderWithCount(countText) {
  const event = buildEvent();
  const view = await renderScreen(RepeatEventScreen, {
    params: { eventId: event.id },
    user: buildOrganizer(),
    routes: { 'GET /events/:id': event, 'POST /events/:id/occurrences': buildPage() },
  });
  await userEvent.paste(await screen.findByLabelText('Number of repeats'), countText);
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
