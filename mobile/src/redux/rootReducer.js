import { combineReducers } from '@reduxjs/toolkit';

import { appearanceSlice } from '../features/accounts/appearanceSlice';
import {
  sessionEnded,
  sessionExpired,
  sessionSlice,
  sessionStarted,
  storeLeft,
} from '../features/auth/sessionSlice';
import { checkInQueueReducer, selectQueuedScanCount } from '../features/checkins/checkInQueueSlice';
import { notificationsSlice } from '../features/notifications/notificationsSlice';
import { resultDraftsReducer } from '../features/results/resultDraftsSlice';
import { searchReducer } from '../features/search/searchSlice';

const combinedReducer = combineReducers({
  appearance: appearanceSlice.reducer,
  checkInQueue: checkInQueueReducer,
  notifications: notificationsSlice.reducer,
  resultDrafts: resultDraftsReducer,
  /** The check-in queues of expired sessions by user id, until that user signs in again. */
  retainedQueues: (state = {}) => state,
  search: searchReducer,
  session: sessionSlice.reducer,
});

function retainCheckInQueue(state, userId) {
  return selectQueuedScanCount(state) > 0
    ? { ...state.retainedQueues, [userId]: state.checkInQueue }
    : state.retainedQueues;
}

/** Returns the state that survives `action`. An omitted slice returns to its initial state. */
function isolateAccountState(state, action) {
  if (sessionEnded.match(action)) {
    // The socket can report a deleted account's session as expired first, which retains its queue.
    const { [action.payload?.deletedUserId]: deletedQueue, ...retainedQueues } =
      state.retainedQueues;
    return { appearance: state.appearance, retainedQueues };
  }
  if (sessionExpired.match(action)) {
    const userId = state.session.userId ?? action.payload.userId;
    return { appearance: state.appearance, retainedQueues: retainCheckInQueue(state, userId) };
  }
  if (sessionStarted.match(action)) {
    const { [action.payload.userId]: checkInQueue, ...retainedQueues } = state.retainedQueues;
    return { appearance: state.appearance, retainedQueues, checkInQueue };
  }
  if (storeLeft.match(action)) {
    const { checkInQueue, resultDrafts, ...accountState } = state;
    return accountState;
  }
  return state;
}

export function rootReducer(state, action) {
  return combinedReducer(isolateAccountState(state, action), action);
}
