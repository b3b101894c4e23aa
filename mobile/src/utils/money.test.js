import { formatFee, getCurrencySymbol } from './money';

test.each([
  [0, 'EUR', 'Free'],
  [1500, 'EUR', '€15'],
  [750, 'USD', '$7.50'],
  [50000, 'JPY', '¥500'],
])('formatFee formats %i cents of %s as %s', (feeCents, currency, expected) => {
  expect(formatFee({ feeCents, currency })).toBe(expected);
});

test.each([
  ['EUR', '€'],
  ['CHF', 'CHF'],
])('getCurrencySymbol maps %s to %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});
