import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse, renderScreen } from '../../../../testing';
import { useApiClient } from '../../../api';
import { Text } from '../../../components';
import { PROBE_INTERVAL_MS } from '../useReachabilityMonitor';
import { ConnectionBanner } from './ConnectionBanner';

const OFFLINE_MESSAGE = 'Offline – showing saved data';

function SeatScreen() {
  const client = useApiClient();
  const { data } = useQuery({
    queryKey: ['seats'],
    queryFn: async () => (await client.get('/seats')).data,
  });
  return (
    <>
      <ConnectionBanner />
      <Text>{data?.label}</Text>
    </>
  );
}

async function renderAfterOutage() {
  const environment = await renderScreen(SeatScreen, {
    routes: { 'GET /seats': buildErrorResponse(503) },
  });
  await screen.findByText(OFFLINE_MESSAGE);
  environment.api.setRoutes({ 'GET /seats': { label: '4 seats left' } });
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('appears above the saved data when the device goes offline', async () => {
  const { setOnline } = await renderScreen(SeatScreen, {
    routes: { 'GET /seats': { label: '4 seats left' } },
  });
  await screen.findByText('4 seats left');

  await setOnline(false);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('4 seats left')).toBeOnTheScreen();
});

test('stays hidden after a 4xx response', async () => {
  await renderScreen(SeatScreen, { routes: { 'GET /seats': buildErrorResponse(409) } });

  expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
});

test('refetches when Retry finds the server', async () => {
  const { api } = await renderAfterOutage();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  expect(api.getRequests('GET /seats')).toHaveLength(2);
});

test('recovers without user input once the server responds', async () => {
  await renderAfterOutage();

  await act(() => jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS));

  expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  expect(await screen.findByText('4 seats left')).toBeOnTheScreen();
});
