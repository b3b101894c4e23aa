import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { SignInScreen } from './SignInScreen';
import { buildErrorResponse, buildPlayer, renderScreen } from '../../../../testing';
import { enqueueScan } from '../../checkins/checkInQueueSlice';
import { sessionExpired } from '../sessionSlice';

async function submitCredentials() {
  await userEvent.paste(screen.getByLabelText('Email'), 'nova@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('stores the session token in the keychain only', async () => {
  const routes = { 'POST /auth/session': { token: 'session-token', user: buildPlayer() } };
  const { services, persistor } = await renderScreen(SignInScreen, { user: null, routes });
  const setItem = jest.spyOn(services.storage, 'setItem');

  await submitCredentials();

  await waitFor(async () => expect(await services.keychain.getToken()).toBe('session-token'));
  await persistor.flush();
  expect(JSON.stringify(setItem.mock.calls)).not.toMatch(/session-token|correct horse/);
});

test('shows the server’s message and keeps the input after wrong credentials', async () => {
  const message = 'That email and password don’t match.';
  const routes = { 'POST /auth/session': buildErrorResponse(401, { message }) };
  await renderScreen(SignInScreen, { user: null, routes });

  await submitCredentials();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nova@example.com');
});

test('marks empty fields without sending a request', async () => {
  const { api } = await renderScreen(SignInScreen, { user: null });

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/session')).toEqual([]);
});

test('disables sign-in while offline and says why', async () => {
  await renderScreen(SignInScreen, { user: null, isOnline: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('Offline – connect to continue')).toBeOnTheScreen();
});

test('counts the check-ins that wait for an expired session’s account', async () => {
  const actions = [enqueueScan({ requestId: 'request-1' }), sessionExpired({ userId: 'user-1' })];

  await renderScreen(SignInScreen, { user: null, actions });

  expect(screen.getByText(/same account to sync 1 check-in\.$/)).toBeOnTheScreen();
});
