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

  expect(await getBrightnessLevel()).toBe(0.4);
});

test('restoring before the level has been read leaves the original level', async () => {
  const brightness = createBrightnessService();

  await Promise.all([brightness.maximizeBrightness(), brightness.restoreBrightness()]);

  expect(await getBrightnessLevel()).toBe(0.4);
});
