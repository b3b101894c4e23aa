import { CODE_ABSENCE_MS, createRepeatFilter } from './createRepeatFilter';

function filterFrames(frames) {
  const isNewCode = createRepeatFilter();
  return frames.filter(([code, now]) => isNewCode(code, now)).map(([code]) => code);
}

test('a code that stays in the frame for ten seconds counts once', () => {
  const frames = Array.from({ length: 100 }, (_, index) => ['A', index * 100]);

  expect(filterFrames(frames)).toEqual(['A']);
});

test('a code counts again after it has left the frame', () => {
  expect(
    filterFrames([
      ['A', 0],
      ['A', CODE_ABSENCE_MS],
    ]),
  ).toEqual(['A', 'A']);
});

test('two codes in the same frame count once each', () => {
  expect(
    filterFrames([
      ['A', 0],
      ['B', 0],
      ['A', 100],
      ['B', 100],
    ]),
  ).toEqual(['A', 'B']);
});
