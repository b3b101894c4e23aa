import { screen } from '@testing-library/react-native';

import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { buildErrorResponse, buildInstant, buildPlayer, renderScreen } from '../../../../testing';
import { DAY_MS, MINUTE_MS } from '../../../utils/durations';
import { confirmationCodeSent } from '../sessionSlice';

const CODE_ROUTE = 'POST /auth/email-confirmation/code';

function renderConfirmation(accountAgeMs, options) {
  return renderScreen(ConfirmEmailScreen, {
    user: buildPlayer({ emailConfirmed: false, createdAt: buildInstant(-accountAgeMs) }),
    routes: { [CODE_ROUTE]: null },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('mails a new code when the sign-up’s code has expired', async () => {
  const { api } = await renderConfirmation(DAY_MS);

  expect(api.getRequests(CODE_ROUTE)).toHaveLength(1);
});

test('keeps the code of a recent sign-up', async () => {
  const { api } = await renderConfirmation(MINUTE_MS);

  expect(api.getRequests(CODE_ROUTE)).toEqual([]);
});

test('keeps the code of a recent visit', async () => {
  const actions = [confirmationCodeSent(Date.now() - MINUTE_MS)];

  const { api } = await renderConfirmation(DAY_MS, { actions });

  expect(api.getRequests(CODE_ROUTE)).toEqual([]);
});

test('says when no code could be sent', async () => {
  await renderConfirmation(DAY_MS, { routes: { [CODE_ROUTE]: buildErrorResponse(429) } });

  expect(await screen.findByText(/couldn’t send a new code/)).toBeOnTheScreen();
});
