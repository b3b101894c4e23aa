import { combineReducers } from '@reduxjs/toolkit';

import { appearanceSlice } from '../features/accounts/appearanceSlice';
import {
  sessionEnded,
  sessionExpired,
  sessionSlice,
  sessionStarted,
  storeLeft,
} from '../features/auth/sessionSlice';
import { checkInQueueReducer } from '../features/checkins/checkInQueueSlice';
import { notificationsSlice } from '../features/notifications/notificationsSlice';
import { resultDraftsReducer, selectHasResultDrafts } from '../features/results/resultDraftsSlice';
import { searchReducer } from '../features/search/searchSlice';

const combinedReducer = combineReducers({
  appearance: appearanceSlice.reducer,
  checkInQueue: checkInQueueReducer,
  notifications: notificationsSlice.reducer,
  resultDrafts: resultDraftsReducer,
  /** The unsent work of expired sessions by user id, until that user signs in again. */
  retainedSlices: (state = {}) => state,
  search: searchReducer,
  session: sessionSlice.reducer,
});

function retainUnsentSlices(state, userId) {
  const { checkInQueue, resultDrafts } = state;
  return checkInQueue.scans.length > 0 || selectHasResultDrafts(state)
    ? { ...state.retainedSlices, [userId]: { checkInQueue, resultDrafts } }
    : state.retainedSlices;
}

/** Returns the state that survives `action`. An omitted slice returns to its initial state. */
function isolateAccountState(state, action) {
  if (sessionEnded.match(action)) {
    // The socket can report a deleted account's session as expired first, which retains its work.
    const { [action.payload?.deletedUserId]: deletedSlices, ...retainedSlices } =
      state.retainedSlices;
    return { appearance: state.appearance, retainedSlices };
  }
  if (sessionExpired.match(action)) {
    const userId = state.session.userId ?? action.payload.userId;
    return { appearance: state.appearance, retainedSlices: retainUnsentSlices(state, userId) };
  }
  if (sessionStarted.match(action)) {
    const { [action.payload.userId]: ownSlices, ...retainedSlices } = state.retainedSlices;
    return { appearance: state.appearance, retainedSlices, ...ownSlices };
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
