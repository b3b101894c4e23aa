import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('a saved value is read back', async () => {
  await storage.setItem('key', 'value');

  expect(await storage.getItem('key')).toBe('value');
});
