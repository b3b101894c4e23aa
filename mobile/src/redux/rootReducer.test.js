import { rootReducer } from './rootReducer';
import { selectAppearance, setAppearance } from '../features/accounts/appearanceSlice';
import {
  sessionEnded,
  sessionExpired,
  sessionRestored,
  sessionStarted,
} from '../features/auth/sessionSlice';
import {
  enqueueScan,
  rejectScan,
  selectQueuedScanCount,
  selectRejectedScans,
} from '../features/checkins/checkInQueueSlice';
import { selectResultDraft, setResultDraft } from '../features/results/resultDraftsSlice';
import { selectLocation, setLocation } from '../features/search/searchSlice';

const ENQUEUE_SCAN = enqueueScan({ requestId: 'request-1', eventId: 'event-1', token: 'token-1' });
const RESULT_DRAFT = {
  entries: { 'registration-1': { placement: '1' } },
  sortEntries: {},
  revision: 0,
};
const EDIT_RESULTS = setResultDraft({ eventId: 'event-1', draft: RESULT_DRAFT });

const signIn = userId => sessionStarted({ userId, startedAt: 0 });
const expireSession = userId => sessionExpired({ userId });
const reduceActions = (...actions) =>
  actions.reduce(rootReducer, rootReducer(undefined, { type: 'init' }));

test('returns the check-in queue of an expired session to the same account', () => {
  const state = reduceActions(signIn('a'), ENQUEUE_SCAN, expireSession('a'), signIn('a'));

  expect(selectQueuedScanCount(state)).toBe(1);
});

test('returns the rejected scans of an expired session to the same account', () => {
  const rejection = rejectScan({ requestId: 'request-1', error: { code: 'invalid_token' } });

  const state = reduceActions(
    signIn('a'),
    ENQUEUE_SCAN,
    rejection,
    expireSession('a'),
    signIn('a'),
  );

  expect(selectRejectedScans(state)).toHaveLength(1);
});

test('returns the queue of a session that was restored from the keychain alone', () => {
  const state = reduceActions(sessionRestored(), ENQUEUE_SCAN, expireSession('a'), signIn('a'));

  expect(selectQueuedScanCount(state)).toBe(1);
});

test('hides the queue of an expired session from another account', () => {
  const state = reduceActions(signIn('a'), ENQUEUE_SCAN, expireSession('a'), signIn('b'));

  expect(selectQueuedScanCount(state)).toBe(0);
});

test('keeps the queue of an expired session while another account signs in and out', () => {
  const state = reduceActions(
    signIn('a'),
    ENQUEUE_SCAN,
    expireSession('a'),
    signIn('b'),
    sessionEnded(),
    signIn('a'),
  );

  expect(selectQueuedScanCount(state)).toBe(1);
});

test('clears the queue at sign-out', () => {
  const state = reduceActions(signIn('a'), ENQUEUE_SCAN, sessionEnded());

  expect(JSON.stringify(state)).not.toContain('token-1');
});

test('clears the queue of a deleted account whose session expired first', () => {
  const state = reduceActions(
    signIn('a'),
    ENQUEUE_SCAN,
    expireSession('a'),
    sessionEnded({ deletedUserId: 'a' }),
  );

  expect(JSON.stringify(state)).not.toContain('token-1');
});

test('returns the unsaved results of an expired session to the same account', () => {
  const state = reduceActions(signIn('a'), EDIT_RESULTS, expireSession('a'), signIn('a'));

  expect(selectResultDraft(state, 'event-1')).toEqual(RESULT_DRAFT);
});

test('hides the unsaved results of an expired session from another account', () => {
  const state = reduceActions(signIn('a'), EDIT_RESULTS, expireSession('a'), signIn('b'));

  expect(selectResultDraft(state, 'event-1')).toBeUndefined();
});

test.each([sessionEnded(), expireSession('a')])('clears the search position on $type', action => {
  const location = { position: { lat: 41.9, lng: -87.6 }, source: 'device' };

  const state = reduceActions(signIn('a'), setLocation(location), action);

  expect(selectLocation(state)).toBeNull();
});

test('keeps the appearance across accounts', () => {
  const state = reduceActions(signIn('a'), setAppearance('light'), sessionEnded(), signIn('b'));

  expect(selectAppearance(state)).toBe('light');
});
