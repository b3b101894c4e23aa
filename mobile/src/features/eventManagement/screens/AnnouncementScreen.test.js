import { screen, userEvent } from '@testing-library/react-native';

import { AnnouncementScreen } from './AnnouncementScreen';
import { buildErrorResponse } from '../../../../testing';
import { buildOpenEvent, renderEventScreen } from '../../../../testing/counterFixtures';

async function sendMessage(text, routes) {
  await renderEventScreen(AnnouncementScreen, {
    event: buildOpenEvent({ registeredCount: 3 }),
    routes,
  });
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send announcement' }));
}

test('a blank message is rejected', async () => {
  await sendMessage('   ');

  expect(await screen.findByText('Write a message first.')).toBeOnTheScreen();
});

test("a rate limit shows the server's message and keeps the text", async () => {
  const message = 'Too many announcements.';

  await sendMessage('Doors open late.', {
    'POST /events/:id/announcements': buildErrorResponse(429, { message }),
  });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Doors open late.');
});
