import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ReportScreen } from './ReportScreen';
import { buildErrorResponse, buildId, renderScreen } from '../../../../testing';

const TARGET = { targetType: 'event', eventId: buildId() };

function renderReport(response = {}) {
  return renderScreen(ReportScreen, {
    params: { ...TARGET, subject: 'Modern Showdown' },
    routes: { 'POST /reports': response },
  });
}

async function submitReport(reason, details = '') {
  await userEvent.press(screen.getByRole('radio', { name: reason }));
  fireEvent.changeText(screen.getByLabelText('Details'), details);
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('a report sends its target, reason and details', async () => {
  const { api } = await renderReport();

  await submitReport('Spam or a scam', ' It asks for card numbers. ');

  await screen.findByText('Thanks. We’ll look into it.');
  expect(api.getRequests('POST /reports')[0].body).toEqual({
    ...TARGET,
    reason: 'Spam or a scam: It asks for card numbers.',
  });
});

test('“Something else” needs details', async () => {
  await renderReport();

  await submitReport('Something else');

  expect(await screen.findByText('Tell us what’s wrong.')).toBeOnTheScreen();
});

test('a rejected report shows the message and keeps the details', async () => {
  await renderReport(buildErrorResponse(429, { message: 'Too many reports.' }));

  await submitReport('Spam or a scam', 'Posted ten times');

  expect(await screen.findByText('Too many reports.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Posted ten times');
});
