import { device } from './device';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test('the locale and currency are the first of the user’s preferences', () => {
  expect([device.getLocale(), device.getCurrency()]).toEqual(['en-US', 'USD']);
});
