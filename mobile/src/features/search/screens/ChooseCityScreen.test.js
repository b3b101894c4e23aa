import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ChooseCityScreen } from './ChooseCityScreen';
import { DEFAULT_POSITION } from '../../../../dev/fakes/createFakeServices';
import { renderScreen } from '../../../../testing';
import { selectLocation } from '../searchSlice';

// Jest cannot run `import()`.
jest.mock('../cities/searchCities', () => ({
  ...jest.requireActual('../cities/searchCities'),
  loadCities: async () => [
    {
      name: 'Dublin',
      region: 'Leinster, Ireland',
      position: { lat: 53.333, lng: -6.249 },
      searchKey: '|dublin|',
    },
  ],
}));

function renderWithPermission(location, position) {
  return renderScreen(ChooseCityScreen, {
    serviceOptions: { permissions: { location }, position },
  });
}

const turnOnLocation = () =>
  userEvent.press(screen.getByRole('button', { name: 'Turn on location instead' }));

beforeEach(() => jest.useFakeTimers());

test('choosing a city saves it and closes the screen', async () => {
  const { navigation, store } = await renderWithPermission('blocked');
  await userEvent.type(screen.getByLabelText('City'), 'Du');

  await userEvent.press(await screen.findByRole('button', { name: /Dublin/ }));

  expect(selectLocation(store.getState())).toEqual({
    position: { lat: 53.333, lng: -6.249 },
    source: 'city',
    cityName: 'Dublin',
  });
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('granting the permission saves the device’s position', async () => {
  const { store } = await renderWithPermission('denied');

  await turnOnLocation();

  expect(selectLocation(store.getState())).toEqual({
    position: DEFAULT_POSITION,
    source: 'device',
  });
});

test('a blocked permission offers the system settings', async () => {
  const { services } = await renderWithPermission('blocked');
  await turnOnLocation();

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  await waitFor(() =>
    expect(services.controls.getCalls('permissions.openSettings')).toHaveLength(1),
  );
});

test('a declined permission does not open the system settings unasked', async () => {
  const { services } = await renderWithPermission('blocked');

  await turnOnLocation();

  expect(await screen.findByText('Location is off for Turnout')).toBeOnTheScreen();
  expect(services.controls.getCalls('permissions.openSettings')).toHaveLength(0);
});

test('an open keyboard leaves only the field and its results', async () => {
  await useKeyboardState.withImplementation(
    selector => selector({ isVisible: true }),
    async () => {
      await renderWithPermission('blocked');

      expect(screen.getByLabelText('City')).toBeOnTheScreen();
      expect(screen.queryByText(/Where do you play|Turn on location/)).not.toBeOnTheScreen();
    },
  );
});

test('a device without a fix says what to check', async () => {
  await renderWithPermission('granted', null);

  await turnOnLocation();

  expect(await screen.findByText(/Check that location services are on/)).toBeOnTheScreen();
});
