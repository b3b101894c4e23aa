import { createAction, createSlice } from '@reduxjs/toolkit';

// The session token is not here: it is stored in the keychain only.
const initialState = {
  /** `active`, `signed_out`, or `expired` when the server ended the session. */
  status: 'signed_out',
  /** `null` for a session restored from the keychain alone, as after a reinstall on iOS. */
  userId: null,
  /** Epoch milliseconds, or `null` while the sign-up's code is the only one. */
  confirmationCodeSentAt: null,
};

/** The organizer no longer belongs to the store that the saved scans and drafts are for. */
export const storeLeft = createAction('session/storeLeft');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Payload: `{ userId, startedAt }`. */
    sessionStarted: (state, { payload }) => ({
      ...initialState,
      status: 'active',
      userId: payload.userId,
    }),
    sessionRestored: state => ({ ...state, status: 'active' }),
    /** Payload: `{ userId }`. */
    sessionExpired: () => ({ ...initialState, status: 'expired' }),
    /** Payload after an account deletion: `{ deletedUserId }`. */
    sessionEnded: () => initialState,
    confirmationCodeSent: (state, { payload }) => ({ ...state, confirmationCodeSentAt: payload }),
  },
  selectors: {
    selectIsSignedIn: state => state.status === 'active',
    selectIsSessionExpired: state => state.status === 'expired',
    selectConfirmationCodeSentAt: state => state.confirmationCodeSentAt,
  },
});

export const {
  sessionStarted,
  sessionRestored,
  sessionExpired,
  sessionEnded,
  confirmationCodeSent,
} = sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired, selectConfirmationCodeSentAt } =
  sessionSlice.selectors;
