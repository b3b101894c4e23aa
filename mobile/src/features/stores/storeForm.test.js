import { suggestTimeZone } from './storeForm';

const CHICAGO = { lat: 41.9, lng: -87.68 };
const DUBLIN = { lat: 53.35, lng: -6.26 };

test('suggests the zone of the first pin', () => {
  expect(suggestTimeZone({ position: null, timeZone: '' }, DUBLIN)).toBe('Europe/Dublin');
});

test('keeps a corrected zone while the pin stays in one zone', () => {
  const values = { position: CHICAGO, timeZone: 'America/Detroit' };

  expect(suggestTimeZone(values, { lat: 41.91, lng: -87.69 })).toBe('America/Detroit');
});

test('suggests again when the pin moves to another zone', () => {
  const values = { position: CHICAGO, timeZone: 'America/Detroit' };

  expect(suggestTimeZone(values, DUBLIN)).toBe('Europe/Dublin');
});
