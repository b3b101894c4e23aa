import { labelDuplicateNames } from './duplicateNames';
import { buildOrganizerRegistration } from '../../../testing/counterFixtures';
import { buildStanding } from '../../../testing/roundFixtures';
import { filterByStatus, prepareRegistrations } from '../checkins/registrationList';

const timeFormatter = { formatDateTime: () => 'Friday' };

function buildEntrant(displayName, checkInTime, overrides) {
  return buildOrganizerRegistration({
    displayName,
    status: 'checked_in',
    checkedInAt: `2027-01-16T${checkInTime}:00Z`,
    ...overrides,
  });
}

function labelPlayers(...registrations) {
  const players = filterByStatus(registrations, 'checked_in').map(({ id, displayName }) =>
    buildStanding(displayName, { registrationId: id }),
  );
  return labelDuplicateNames(players, prepareRegistrations(registrations), timeFormatter);
}

test('numbers equal names in check-in order, ignoring case', () => {
  const players = labelPlayers(
    buildEntrant('Sam', '12:30'),
    buildEntrant('Ana', '12:20'),
    buildEntrant('sam', '12:10'),
  );

  expect(players.map(player => player.displayName)).toEqual(['Sam #2', 'Ana', 'sam #1']);
});

test('describes duplicates like the registration list', () => {
  const players = labelPlayers(
    buildEntrant('Sam', '12:10', { level: 4 }),
    buildEntrant('Sam', '12:20', { level: null }),
  );

  expect(players.map(player => player.description)).toEqual([
    'Level 4 · Joined Friday',
    'Guest · Joined Friday',
  ]);
});

test('ignores a duplicate who has not checked in', () => {
  const [player] = labelPlayers(
    buildEntrant('Sam', '12:10'),
    buildOrganizerRegistration({ displayName: 'Sam' }),
  );

  expect(player.displayName).toBe('Sam');
});
