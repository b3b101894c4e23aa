import { isCheckInOpen, isRegistrationOpen } from './eventWindows';

const event = {
  state: 'published',
  startsAt: '2027-01-16T13:00:00Z',
  endsAt: '2027-01-16T18:00:00Z',
};

function parseTime(time) {
  return Date.parse(`2027-01-16T${time}Z`);
}

test.each([
  ['10:59:59', false],
  ['11:00:00', true],
  ['18:00:00', true],
  ['18:00:01', false],
])('isCheckInOpen at %s is %s', (time, expected) => {
  expect(isCheckInOpen(event, parseTime(time))).toBe(expected);
});

test.each([
  ['12:29:59', true],
  ['12:30:00', false],
])('isRegistrationOpen at %s is %s', (time, expected) => {
  expect(isRegistrationOpen(event, parseTime(time))).toBe(expected);
});
