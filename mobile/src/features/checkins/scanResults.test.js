import { evaluateScan } from './scanResults';

const event = {
  state: 'published',
  startsAt: '2027-01-16T13:00:00Z',
  endsAt: '2027-01-16T18:00:00Z',
};

test.each([
  ['registered', '10:59:59', 'check_in_not_open'],
  ['registered', '11:00:00', 'checked_in'],
  ['registered', '18:00:00', 'checked_in'],
  ['registered', '18:00:01', 'check_in_closed'],
  ['checked_in', '12:00:00', 'already_checked_in'],
  ['waitlisted', '12:00:00', 'invalid_token'],
])('a %s player scanned at %s gives %s', (status, time, expected) => {
  expect(evaluateScan(event, { status }, `2027-01-16T${time}Z`).type).toBe(expected);
});

test.each([
  ['in_progress', 'checked_in'],
  ['finalized', 'event_finalized'],
  ['cancelled', 'event_not_active'],
])('a scan in state %s gives %s', (state, expected) => {
  const result = evaluateScan({ ...event, state }, { status: 'registered' }, event.startsAt);

  expect(result.type).toBe(expected);
});
