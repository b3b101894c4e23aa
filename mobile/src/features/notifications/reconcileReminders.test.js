import { REMINDER_PREFERENCES_KEY } from './queries';
import { reconcileReminders } from './reconcileReminders';
import { buildEvent, buildRegistration, createTestEnvironment } from '../../../testing';
import { queryKeys } from '../../api';
import { DAY_MS } from '../../utils/durations';

// Friday at 19:00 in the store's time zone.
const EVENT = buildEvent({ startsAt: '2027-01-16T01:00:00.000Z' });
const DAY_BEFORE = '2027-01-15T01:00:00.000Z';
const TWO_HOURS_BEFORE = '2027-01-15T23:00:00.000Z';

let environment;

beforeEach(async () => {
  // 30 hours before the event.
  jest.useFakeTimers({ now: Date.parse('2027-01-14T19:00:00Z') });
  environment = await createTestEnvironment();
});

afterEach(() => jest.useRealTimers());

function applyRegistrations(registrations, preferences) {
  const { queryClient, runtime } = environment;
  queryClient.setQueryData(queryKeys.me('registrations'), registrations.map(buildRegistration));
  queryClient.setQueryData(REMINDER_PREFERENCES_KEY, {
    remind24h: true,
    remind2h: true,
    ...preferences,
  });
  return reconcileReminders(runtime);
}

const getReminders = () => environment.services.controls.getScheduledNotifications();
const getReminderDates = () => getReminders().map(({ date }) => date);

test('schedules reminders 24 and 2 hours before the start', async () => {
  await applyRegistrations([{ event: EVENT }]);

  expect(getReminderDates()).toEqual([DAY_BEFORE, TWO_HOURS_BEFORE]);
});

test('names the event and its start time in the store’s time zone', async () => {
  await applyRegistrations([{ event: EVENT }]);

  expect(getReminders()[0]).toMatchObject({
    title: 'Modern Showdown',
    text: expect.stringMatching(/^Starts at 19:00.* on Friday/),
    data: { eventId: EVENT.id },
  });
});

test('moves both reminders when the start moves by a day', async () => {
  await applyRegistrations([{ event: EVENT }]);

  await applyRegistrations([{ event: { ...EVENT, startsAt: '2027-01-17T01:00:00Z' } }]);

  expect(getReminderDates()).toEqual(['2027-01-16T01:00:00.000Z', '2027-01-16T23:00:00.000Z']);
});

test('removes the 24 hour reminder when the start moves to within a day', async () => {
  await applyRegistrations([{ event: EVENT }]);

  await applyRegistrations([{ event: { ...EVENT, startsAt: '2027-01-15T05:00:00Z' } }]);

  expect(getReminderDates()).toEqual(['2027-01-15T03:00:00.000Z']);
});

test.each([
  ['the registration is cancelled', []],
  ['the event is cancelled', [{ event: { ...EVENT, state: 'cancelled' } }]],
  ['the player is waitlisted', [{ event: EVENT, status: 'waitlisted' }]],
])('removes the reminders when %s', async (description, registrations) => {
  await applyRegistrations([{ event: EVENT }]);

  await applyRegistrations(registrations);

  expect(getReminders()).toEqual([]);
});

test('removes the reminder whose preference is turned off', async () => {
  await applyRegistrations([{ event: EVENT }]);

  await applyRegistrations([{ event: EVENT }], { remind24h: false });

  expect(getReminderDates()).toEqual([TWO_HOURS_BEFORE]);
});

test('skips a reminder time in the past', async () => {
  jest.setSystemTime(Date.parse('2027-01-15T12:00:00Z'));

  await applyRegistrations([{ event: EVENT }]);

  expect(getReminderDates()).toEqual([TWO_HOURS_BEFORE]);
});

test('keeps a due reminder that the system has not delivered yet', async () => {
  await applyRegistrations([{ event: EVENT }]);
  jest.setSystemTime(Date.parse('2027-01-15T01:05:00Z'));

  await reconcileReminders(environment.runtime);

  expect(getReminderDates()).toContain(DAY_BEFORE);
});

test('keeps the soonest 50 reminders', async () => {
  const events = Array.from({ length: 30 }, (_, index) =>
    buildEvent({ startsAt: new Date(Date.parse(EVENT.startsAt) + index * DAY_MS).toISOString() }),
  );

  await applyRegistrations(events.toReversed().map(event => ({ event })));

  const expectedIds = events.slice(0, 25).flatMap(({ id }) => [id, id]);
  expect(getReminders().map(({ data }) => data.eventId)).toEqual(expectedIds);
});

test('leaves no reminder when the user signs out during a run', async () => {
  const { services, sessionManager } = environment;
  jest.spyOn(services.push, 'getScheduledIds').mockImplementationOnce(async () => {
    await sessionManager.signOut();
    return [];
  });

  await applyRegistrations([{ event: EVENT }]);

  expect(getReminders()).toEqual([]);
});

test('schedules the next reminder after the system rejects one', async () => {
  jest
    .spyOn(environment.services.push, 'scheduleLocal')
    .mockRejectedValueOnce(new Error('timestamp is in the past'));

  await applyRegistrations([{ event: EVENT }]);

  expect(getReminderDates()).toEqual([TWO_HOURS_BEFORE]);
});
