import { createAccountSchema } from './schemas';

const VALID_ACCOUNT = { email: 'nova@example.com', password: 'correct horse' };

test.each([
  ['7 characters', 'x'.repeat(7), false],
  ['8 characters', 'x'.repeat(8), true],
  ['4 emoji, which are 8 UTF-16 units', '🎲'.repeat(4), false],
  ['72 bytes', 'é'.repeat(36), true],
  ['73 bytes', `${'é'.repeat(36)}x`, false],
])('validates a password of %s', (description, password, expected) => {
  expect(createAccountSchema.isValidSync({ ...VALID_ACCOUNT, password })).toBe(expected);
});

test.each([
  [' nova@example.com ', true],
  ['zoë@bücher.example', true],
  ['nova@example', false],
  ['', false],
])('validates the email %j', (email, expected) => {
  expect(createAccountSchema.isValidSync({ ...VALID_ACCOUNT, email })).toBe(expected);
});
