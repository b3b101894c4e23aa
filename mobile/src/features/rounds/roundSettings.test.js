import { changePairingSystem, formatRoundSettings } from './roundSettings';
import { buildRoundSettings } from '../../../testing/roundFixtures';

test('changing to pods replaces an unsupported preset and top cut', () => {
  expect(changePairingSystem(buildRoundSettings({ topCutSize: 8 }), 'pods')).toMatchObject({
    scoringPreset: 'victory_points',
    topCutSize: 0,
  });
});

test('changing to pods keeps a supported preset and top cut', () => {
  const choices = { scoringPreset: 'single_game', topCutSize: 4 };

  expect(changePairingSystem(buildRoundSettings(choices), 'pods')).toMatchObject(choices);
});

test('formatRoundSettings names the rounds, the preset and the top cut', () => {
  expect(formatRoundSettings(buildRoundSettings({ topCutSize: 8 }))).toBe(
    '3 rounds · best of three · top 8',
  );
});
