import { buildUpcomingItems } from './upcomingItems';
import { buildEvent, buildRegistration } from '../../../testing';

// Saturday, 12:00 in Chicago.
const NOW = Date.parse('2027-01-16T18:00:00Z');

function buildRegistrationAt(startsAt, { status = 'registered', ...eventFields } = {}) {
  return buildRegistration({ status, event: buildEvent({ startsAt, ...eventFields }) });
}

function getHeadingTitles(registrations) {
  return buildUpcomingItems(registrations, NOW).map(item => item.heading?.title);
}

test('each day in the time zone of the store has one heading, soonest first', () => {
  const registrations = [
    '2027-01-20T01:00:00Z',
    '2027-01-17T01:00:00Z',
    '2027-01-16T19:00:00Z',
  ].map(startsAt => buildRegistrationAt(startsAt));

  expect(getHeadingTitles(registrations)).toEqual(['Today', undefined, 'Tuesday']);
});

test('an event that has run since yesterday is listed under today', () => {
  const registration = buildRegistrationAt('2027-01-15T18:00:00Z', {
    endsAt: '2027-01-17T00:00:00Z',
  });

  expect(getHeadingTitles([registration])).toEqual(['Today']);
});

test('an ended event that the player attended comes last', () => {
  const attended = buildRegistrationAt('2027-01-15T20:00:00Z', { status: 'checked_in' });

  expect(getHeadingTitles([attended, buildRegistrationAt('2027-01-17T18:00:00Z')])).toEqual([
    'Tomorrow',
    'Waiting for results',
  ]);
});

test('an ended event that the player missed is left out', () => {
  expect(buildUpcomingItems([buildRegistrationAt('2027-01-15T20:00:00Z')], NOW)).toEqual([]);
});

test('the next event with a seat is featured', () => {
  const waitlisted = buildRegistrationAt('2027-01-16T19:00:00Z', { status: 'waitlisted' });

  const items = buildUpcomingItems([waitlisted, buildRegistrationAt('2027-01-17T19:00:00Z')], NOW);

  expect(items.map(item => item.isFeatured)).toEqual([false, true]);
});
