import { getSnapPoints } from './snapPoints';

const LAYOUT = { screenHeight: 752, topInset: 159, headerHeight: 58, messageHeight: null };

test('rows leave more than half of the screen to the map', () => {
  expect(getSnapPoints(LAYOUT)).toEqual([58, 323, 593]);
});

test('a message raises the half-open sheet to its height', () => {
  expect(getSnapPoints({ ...LAYOUT, messageHeight: 372 })).toEqual([58, 372, 593]);
});

test('a message leaves a strip of map on a small phone', () => {
  const layout = { ...LAYOUT, screenHeight: 510, topInset: 132, messageHeight: 372 };

  expect(getSnapPoints(layout)).toEqual([58, 298, 378]);
});
