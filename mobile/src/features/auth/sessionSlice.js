import { createAction, createSlice } from '@reduxjs/toolkit';

// The session token is not here: it is stored in the keychain only.
const initialState = {
  /** `active`, `signed_out`, or `expired` when the server ended the session. */
  status: 'signed_out',
  /** `null` for a session restored from the keychain alone, as after a reinstall on iOS. */
  userId: null,
};

/** The organizer no longer belongs to the store that the saved scans and drafts are for. */
export const storeLeft = createAction('session/storeLeft');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Payload: `{ userId, startedAt }`. */
    sessionStarted: (state, { payload }) => ({
      status: 'active',
      userId: payload.userId,
    }),
    sessionRestored: state => ({ ...state, status: 'active' }),
    /** Payload: `{ userId }`. */
    sessionExpired: () => ({ ...initialState, status: 'expired' }),
    /** Payload after an account deletion: `{ deletedUserId }`. */
    sessionEnded: () => initialState,
  },
  selectors: {
    selectIsSignedIn: state => state.status === 'active',
    selectIsSessionExpired: state => state.status === 'expired',
  },
});

export const { sessionStarted, sessionRestored, sessionExpired, sessionEnded } =
  sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired } = sessionSlice.selectors;
