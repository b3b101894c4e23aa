import { formatDistance, getDistanceKm } from './distance';

test('getDistanceKm measures the short way across the antimeridian', () => {
  const distanceKm = getDistanceKm({ lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 });

  expect(distanceKm).toBeCloseTo(10.6, 1);
});

test('getDistanceKm gives half the circumference for antipodes', () => {
  const distanceKm = getDistanceKm({ lat: 12, lng: 0 }, { lat: -12, lng: 180 });

  expect(distanceKm).toBeCloseTo(20015, 0);
});

test.each([
  [0.84, '0.8 km'],
  [10.64, '10.6 km'],
  [99.96, '100 km'],
  [1250.4, '1,250 km'],
])('formatDistance formats %f as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
