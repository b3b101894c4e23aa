import { buildCheckInPayload, buildPersonalPayload, parseQrPayload } from './qrPayload';

const eventId = '0b0e4a53-6f0d-4f4e-9d0a-3f5b1c2d7e8f';
const token = 'aB3_dE6-gH9jK2mN5pQ8sT1vW4yZ7cF0';

test('a check-in payload parses to its event id and token', () => {
  const payload = buildCheckInPayload({ eventId, checkInToken: token });

  expect(parseQrPayload(payload)).toEqual({ type: 'check_in', eventId, token });
});

test('a personal payload parses to its token', () => {
  const payload = buildPersonalPayload(token);

  expect(parseQrPayload(payload)).toEqual({ type: 'personal', token });
});

test.each(['', 'https://example.com', `${eventId}:`, 'WIFI:S:Store;;'])(
  'the payload %j is unknown',
  payload => {
    expect(parseQrPayload(payload)).toEqual({ type: 'unknown' });
  },
);
