import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { StoreSetupScreen } from './StoreSetupScreen';
import { buildErrorResponse, buildOrganizer, buildStore, renderScreen } from '../../../../testing';

const DUBLIN = { lat: 53.35, lng: -6.26 };

function renderSetup({ response = buildStore(), ...options } = {}) {
  return renderScreen(StoreSetupScreen, {
    user: buildOrganizer({ storeId: null }),
    routes: { 'POST /stores': response },
    ...options,
  });
}

async function submitDetails() {
  await userEvent.paste(screen.getByLabelText('Store name'), ' Pip & Pawn ');
  await userEvent.paste(screen.getByLabelText('Address'), '8 Tanner’s Row');
  await userEvent.paste(screen.getByLabelText('Contact hours'), 'Daily');
  await userEvent.press(screen.getByRole('button', { name: 'Submit for approval' }));
}

test('submits the dragged position with its time zone', async () => {
  const { api, services } = await renderSetup();
  await act(async () => services.controls.dragMarker(DUBLIN));

  await submitDetails();

  await waitFor(() => expect(api.getRequests('POST /stores')).toHaveLength(1));
  expect(api.getRequests('POST /stores')[0].body).toEqual({
    name: 'Pip & Pawn',
    address: '8 Tanner’s Row',
    hours: 'Daily',
    timeZone: 'Europe/Dublin',
    currency: 'USD',
    ...DUBLIN,
  });
});

test('does not submit an estimated position', async () => {
  const { api } = await renderSetup();

  await submitDetails();

  expect(await screen.findByText(/tap the map to mark your door/)).toBeOnTheScreen();
  expect(api.getRequests('POST /stores')).toEqual([]);
});

test('keeps the input when the server rejects the store', async () => {
  await renderSetup({ response: buildErrorResponse(422, { message: 'Choose another currency.' }) });
  await userEvent.press(screen.getByRole('button', { name: 'Put the pin at my location' }));

  await submitDetails();

  expect(await screen.findByText('Choose another currency.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('8 Tanner’s Row')).toBeOnTheScreen();
});
