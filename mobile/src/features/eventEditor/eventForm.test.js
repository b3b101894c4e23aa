import {
  eventSchema,
  getEventChanges,
  getNotificationMessage,
  getStartError,
  toEventValues,
} from './eventForm';
import { buildEvent } from '../../../testing/fixtures';
import { buildRoundSettings } from '../../../testing/roundFixtures';
import { DAY_MS } from '../../utils/durations';

const event = buildEvent({
  startsAt: '2027-01-30T19:00:00Z',
  registeredCount: 5,
  waitlistCount: 2,
  guestCount: 1,
});
const values = toEventValues(event, null);

function validateValues(overrides, registeredCount = 0) {
  return eventSchema.validateSync({ ...values, ...overrides }, { context: { registeredCount } });
}

test.each([
  [{ title: '🎲'.repeat(80) }],
  [{ capacity: 2 }],
  [{ capacity: 512 }],
  [{ fee: '500' }],
  [{ description: '' }],
  [{ endsAt: values.startsAt + 7 * DAY_MS }],
  [{ roundSettings: buildRoundSettings() }],
])('accepts %j', overrides => {
  expect(validateValues(overrides)).toMatchObject(overrides);
});

test.each([
  ['Give the event a title.', { title: '   ' }],
  ['Use at most 80 characters.', { format: 'x'.repeat(81) }],
  ['Use at most 4,000 characters.', { description: 'x'.repeat(4001) }],
  ['Choose a game.', { gameId: '' }],
  ['Choose 2 to 512 players.', { capacity: 1 }],
  ['Choose 2 to 512 players.', { capacity: 513 }],
  ['Choose 2 to 512 players.', { capacity: null }],
  ['The fee can be 500 at most.', { fee: '500,01' }],
  ['Enter an amount like 7.50.', { fee: 'ten' }],
  ['End after the start.', { endsAt: values.startsAt }],
  ['An event can last 7 days at most.', { endsAt: values.startsAt + 7 * DAY_MS + 1 }],
  ['Choose 1 to 20 rounds.', { roundSettings: buildRoundSettings({ roundCount: 21 }) }],
])('rejects with "%s" (%#)', (expectedMessage, overrides) => {
  expect(() => validateValues(overrides)).toThrow(expectedMessage);
});

test('rejects a capacity below the registered count', () => {
  expect(() => validateValues({ capacity: 4 }, 5)).toThrow('5 players already have a seat.');
});

test('getEventChanges returns only edited fields', () => {
  expect(getEventChanges(event, { ...values, fee: '7,5' })).toEqual({ feeCents: 750 });
});

test.each([
  [{ capacity: 40 }, 'Saving will notify 6 players.'],
  [{ endsAt: values.endsAt + DAY_MS }, 'Saving will notify 6 players.'],
  [{ title: 'Legacy Showdown' }, null],
])('the notification message for %j is %j', (overrides, expectedMessage) => {
  expect(getNotificationMessage(event, { ...values, ...overrides })).toBe(expectedMessage);
});

test.each([
  ['6 players, or up to 16', {}],
  ['up to 10 players', { registeredCount: 1, waitlistCount: 0 }],
])('the notification message of a series counts %s', (expectedText, counts) => {
  const occurrence = { ...event, laterRegistrationCount: 10, ...counts };

  expect(getNotificationMessage(occurrence, { ...values, capacity: 40 })).toBe(
    `Saving will notify ${expectedText} if you include later dates.`,
  );
});

test.each([
  ['Choose a start in the future.', { shouldPublish: true, now: values.startsAt }],
  ['Choose a start within 2 years.', { shouldPublish: true, now: values.startsAt - 800 * DAY_MS }],
  ['Choose a start in the future.', { event, values: { ...values, startsAt: 0 }, now: 1 }],
  [null, { event, now: values.endsAt }],
  [null, { now: values.endsAt }],
])('getStartError returns %j (%#)', (expectedError, options) => {
  expect(getStartError({ values, ...options })).toBe(expectedError);
});
