import { Platform } from 'react-native';
import { getBrightnessLevel, setBrightnessLevel } from 'react-native-brightness-newarch';

import { createBrightnessService } from './brightness';

jest.mock('react-native-brightness-newarch', () => {
  let level;
  return {
    getBrightnessLevel: async () => level,
    setBrightnessLevel(value) {
      level = value;
    },
  };
});

// On Android a level below 1 selects the system's brightness.
const getExpectedLevel = originalLevel => Platform.select({ android: 0.5, ios: originalLevel });

beforeEach(() => setBrightnessLevel(0.4));

test('maximizing sets full brightness', async () => {
  await createBrightnessService().maximizeBrightness();

  expect(await getBrightnessLevel()).toBe(1);
});

test('restoring after two maximize calls returns to the original level', async () => {
  const brightness = createBrightnessService();
  await brightness.maximizeBrightness();
  await brightness.maximizeBrightness();

  await brightness.restoreBrightness();

  expect(await getBrightnessLevel()).toBe(getExpectedLevel(0.4));
});

test('Android returns control to the system when the original level reads as 1', async () => {
  setBrightnessLevel(1);
  const brightness = createBrightnessService();
  await brightness.maximizeBrightness();

  await brightness.restoreBrightness();

  expect(await getBrightnessLevel()).toBe(getExpectedLevel(1));
});

test('restoring before the level has been read leaves the original level', async () => {
  const brightness = createBrightnessService();

  await Promise.all([brightness.maximizeBrightness(), brightness.restoreBrightness()]);

  expect(await getBrightnessLevel()).toBe(0.4);
});
