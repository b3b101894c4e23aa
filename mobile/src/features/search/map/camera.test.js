import { fitPositions, focusPosition, getBounds, getFocus, getScreenDistance } from './camera';

const VIEWPORT = { width: 400, height: 800, topInset: 100, bottomInset: 300 };
const CHICAGO = { lat: 41.9, lng: -87.7 };

test('a focused position sits in the middle of the uncovered area', () => {
  const { center, zoom } = focusPosition(CHICAGO, 12, VIEWPORT);

  expect(center.lat).toBeLessThan(CHICAGO.lat);
  expect(getScreenDistance(center, CHICAGO, zoom)).toBeCloseTo(100);
});

test('getFocus is the inverse of focusPosition', () => {
  expect(getFocus(focusPosition(CHICAGO, 12, VIEWPORT), VIEWPORT)).toEqual({
    lat: expect.closeTo(CHICAGO.lat, 6),
    lng: expect.closeTo(CHICAGO.lng, 6),
  });
});

test('fitted positions span the viewport inside the padding', () => {
  const east = { ...CHICAGO, lng: -87.5 };

  const { zoom } = fitPositions([CHICAGO, east], VIEWPORT, 50);

  expect(getScreenDistance(CHICAGO, east, zoom)).toBeCloseTo(300);
});

test('a single position is fitted at street level', () => {
  expect(fitPositions([CHICAGO], VIEWPORT, 50).zoom).toBe(14);
});

test('positions on both sides of the antimeridian are fitted the short way', () => {
  const positions = [179.95, -179.95].map(lng => ({ lat: -16.8, lng }));

  expect(Math.abs(fitPositions(positions, VIEWPORT, 50).center.lng)).toBeCloseTo(180);
});

test('a view wider than the world has every longitude in its bounds', () => {
  const [west, , east] = getBounds({ center: CHICAGO, zoom: 0 }, VIEWPORT, 100);

  expect([west, east]).toEqual([-180, 180]);
});
