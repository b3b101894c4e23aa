import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AnnouncementScreen } from './AnnouncementScreen';
import { buildErrorResponse } from '../../../../testing';
import { buildOpenEvent, renderEventScreen } from '../../../../testing/counterFixtures';

async function typeMessage(text, routes) {
  const environment = await renderEventScreen(AnnouncementScreen, {
    event: buildOpenEvent({ registeredCount: 3 }),
    routes,
  });
  await userEvent.paste(screen.getByLabelText('Message'), text);
  return environment;
}

async function sendMessage(text, routes) {
  await typeMessage(text, routes);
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

test('a double tap sends one announcement', async () => {
  const { api } = await typeMessage('Doors open late.', {
    'POST /events/:id/announcements': { recipientCount: 3 },
  });
  const sendButton = screen.getByRole('button', { name: 'Send announcement' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await screen.findByText('Sent to 3 players');
  expect(api.getRequests('POST /events/:id/announcements')).toHaveLength(1);
});
