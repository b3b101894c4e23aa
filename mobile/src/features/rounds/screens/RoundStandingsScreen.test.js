import { screen, userEvent } from '@testing-library/react-native';

import { RoundStandingsScreen } from './RoundStandingsScreen';
import { buildErrorResponse, buildEvent, renderScreen } from '../../../../testing';
import { buildRoundsOverview } from '../../../../testing/roundFixtures';

function failOnce(body) {
  return jest.fn(() => body).mockReturnValueOnce(buildErrorResponse(500));
}

test('one retry reloads both the overview and the standings', async () => {
  const event = buildEvent({ state: 'in_progress' });
  const overview = buildRoundsOverview();
  await renderScreen(RoundStandingsScreen, {
    params: { eventId: event.id },
    routes: {
      'GET /events/:id': event,
      'GET /events/:id/rounds': failOnce(overview),
      'GET /events/:id/rounds/standings': failOnce({ items: overview.players }),
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});
