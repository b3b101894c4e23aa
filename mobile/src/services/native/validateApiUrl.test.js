import { validateApiUrl } from './validateApiUrl';

test.each([
  ['https://api.example.com', true],
  ['http://localhost:8000', false],
])('%s is accepted with isRelease=%s', (apiUrl, isRelease) => {
  expect(validateApiUrl(apiUrl, { isRelease })).toBe(apiUrl);
});

test('a release rejects an HTTP address', () => {
  expect(() => validateApiUrl('http://api.example.com', { isRelease: true })).toThrow('https://');
});

test('a missing address names the settings file', () => {
  expect(() => validateApiUrl(undefined, { isRelease: false })).toThrow('mobile/.env');
});
