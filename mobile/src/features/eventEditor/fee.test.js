import { formatFeeInput, parseFeeCents } from './fee';

test.each([
  ['7.5', 750],
  ['7,50', 750],
  [' 15 ', 1500],
  ['.5', 50],
  ['7.', 700],
  ['', 0],
])('parseFeeCents(%j) is %i', (text, expectedCents) => {
  expect(parseFeeCents(text)).toBe(expectedCents);
});

test.each(['1,000', '7.505', '-5', '1e2', '.', '7 50', 'free'])(
  'parseFeeCents rejects %j',
  text => {
    expect(parseFeeCents(text)).toBeNull();
  },
);

test('every valid fee survives formatting and parsing', () => {
  const fees = Array.from({ length: 50_001 }, (_, cents) => cents);

  expect(fees.filter(cents => parseFeeCents(formatFeeInput(cents)) !== cents)).toEqual([]);
});
