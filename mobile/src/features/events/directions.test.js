import { buildDirectionsUrl } from './directions';

const STORE = { name: 'Sleeve & Shuffle (North)', lat: 41.9, lng: -87.6 };

test('iOS directions open Apple Maps at the coordinates', () => {
  expect(buildDirectionsUrl(STORE, 'ios')).toBe('https://maps.apple.com/?daddr=41.9,-87.6');
});

test('Android directions are a geo URI with an escaped label', () => {
  expect(buildDirectionsUrl(STORE, 'android')).toBe(
    'geo:0,0?q=41.9,-87.6(Sleeve%20%26%20Shuffle%20North)',
  );
});
