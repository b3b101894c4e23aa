import { number, object } from 'yup';

import { formatCount } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

export const MAX_ROUND_COUNT = 20;
export const MAX_ROUND_MINUTES = 480;

export const PAIRING_SYSTEMS = {
  swiss: {
    label: 'Swiss',
    description: 'One against one, paired by score, with no rematches',
    scoringPresets: ['best_of_three', 'single_game', 'victory_points'],
    topCutLabel: 'Top cut',
    topCutSizes: [0, 2, 4, 8, 16],
    formatTopCut: size => `Top ${size}`,
  },
  pods: {
    label: 'Pods',
    description: 'Tables of four or three, grouped by score',
    scoringPresets: ['victory_points', 'single_game'],
    topCutLabel: 'Final table',
    topCutSizes: [0, 2, 3, 4, 5],
    formatTopCut: size => `Final ${size}`,
  },
};

export const SCORING_PRESETS = {
  best_of_three: { label: 'Best of three', description: 'Report the games each player won' },
  single_game: { label: 'Single game', description: 'Report the winner or a draw' },
  victory_points: { label: 'Victory points', description: 'Report each player’s final score' },
};

export const DEFAULT_ROUND_SETTINGS = {
  pairingSystem: 'swiss',
  scoringPreset: 'best_of_three',
  roundCount: 4,
  roundDurationMinutes: 50,
  topCutSize: 0,
};

function createCountSchema(max, unit) {
  const message = `Choose 1 to ${max} ${unit}.`;
  return number().required(message).min(1, message).max(max, message);
}

export const roundSettingsSchema = object({
  roundCount: createCountSchema(MAX_ROUND_COUNT, 'rounds'),
  roundDurationMinutes: createCountSchema(MAX_ROUND_MINUTES, 'minutes'),
});

/** Replaces a scoring preset or a top cut that `pairingSystem` does not support. */
export function changePairingSystem(settings, pairingSystem) {
  const { scoringPresets, topCutSizes } = PAIRING_SYSTEMS[pairingSystem];
  const selectSupported = (value, supported) => (supported.includes(value) ? value : supported[0]);
  return {
    ...settings,
    pairingSystem,
    scoringPreset: selectSupported(settings.scoringPreset, scoringPresets),
    topCutSize: selectSupported(settings.topCutSize, topCutSizes),
  };
}

/** "5 rounds · best of three · top 8". */
export function formatRoundSettings({ pairingSystem, scoringPreset, roundCount, topCutSize }) {
  return joinDetails(
    formatCount(roundCount, 'round'),
    SCORING_PRESETS[scoringPreset].label,
    topCutSize > 0 && PAIRING_SYSTEMS[pairingSystem].formatTopCut(topCutSize),
  ).toLowerCase();
}
