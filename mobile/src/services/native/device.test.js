import { Appearance } from 'react-native';

import { device } from './device';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test('the currency is the first of the user’s preferences', () => {
  expect(device.getCurrency()).toBe('USD');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the colour scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
