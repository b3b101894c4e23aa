import { renderHook } from '@testing-library/react-native';

import { getTimerState, useRoundTimer } from './useRoundTimer';
import { recordServerTime } from '../../api/serverClock';

const now = Date.parse('2027-01-16T15:00:00Z');

afterEach(() => jest.useRealTimers());

test.each([
  [{ endsAt: '2027-01-16T15:08:24Z' }, { text: '08:24', isOvertime: false }],
  [{ endsAt: '2027-01-16T14:58:00Z' }, { text: '+02:00', isOvertime: true }],
  [
    { endsAt: null, pausedRemainingSeconds: 90 },
    { text: '01:30', isPaused: true },
  ],
])('the timer of %j is %j', (round, expectedState) => {
  expect(getTimerState(round, now)).toMatchObject(expectedState);
});

test('follows the server clock when the device clock is wrong', () => {
  jest.useFakeTimers({ now });
  recordServerTime('2027-01-16T15:20:00Z', now);

  const { result } = renderHook(() => useRoundTimer({ endsAt: '2027-01-16T15:30:00Z' }));

  expect(result.current.text).toBe('10:00');
});
