import Geolocation from '@react-native-community/geolocation';

import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

test('a fix resolves to a position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 41.9, longitude: -87.7, accuracy: 65 } }),
  );

  expect(await location.getCurrentPosition()).toEqual({ lat: 41.9, lng: -87.7 });
});

test('a timeout rejects with its code', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(location.getCurrentPosition()).rejects.toThrow('code=3');
});
