import { displayNameSchema } from './schemas';

test.each([
  ['2 characters after trimming', ' ab ', false],
  ['3 Han characters', '李小龙', true],
  ['24 emoji', '🎲'.repeat(24), true],
  ['24 decomposed letters', 'e\u0301'.repeat(24), true],
  ['25 characters', 'x'.repeat(25), false],
  ['a control character', 'Nova\tFinch', false],
])('validates a display name with %s', (description, displayName, expected) => {
  expect(displayNameSchema.isValidSync({ displayName })).toBe(expected);
});
