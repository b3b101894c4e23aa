import { formatResult, getOutcome, getScoreOptions, toResult } from './matchResults';
import { buildResult, buildStanding } from '../../../testing/roundFixtures';

test('toResult orders the scores like the players', () => {
  const players = [buildStanding('Ben'), buildStanding('Ana')];

  expect(toResult(buildResult({ Ana: 2, Ben: 0 }), players).scores).toEqual([0, 2]);
});

test.each([
  [[1, 2], 1],
  [[0, 0], 'draw'],
  [[10, 7, 10], 'draw'],
  [[10, 7, 7], 0],
  [[10, null, 7], null],
])('the outcome of %j is %j', (scores, expectedOutcome) => {
  expect(getOutcome({ scores })).toBe(expectedOutcome);
});

test.each([
  ['best_of_three', 1, 2, ['0,2', '1,2', '0,1']],
  ['best_of_three', 'draw', 2, ['1,1', '0,0']],
  ['single_game', 2, 4, ['0,0,1,0']],
  ['single_game', 'draw', 3, ['0,0,0']],
])(
  '%s with outcome %j and %i players offers %j',
  (preset, outcome, playerCount, expectedScores) => {
    expect(getScoreOptions(preset, outcome, playerCount).map(String)).toEqual(expectedScores);
  },
);

test.each([
  ['Ben won 2–1', 'best_of_three', [1, 2], 0],
  ['Draw 1–1, 1 drawn game', 'best_of_three', [1, 1], 1],
  ['You won', 'single_game', [1, 0], 0],
])('formats "%s"', (expectedText, preset, scores, drawnGameCount) => {
  expect(formatResult({ scores, drawnGameCount }, ['You', 'Ben'], preset)).toBe(expectedText);
});
