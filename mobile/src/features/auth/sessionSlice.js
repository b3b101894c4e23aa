import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** `active`, `signed_out`, or `expired` when the server ended the session. */
  status: 'signed_out',
  /** When the token was issued, in epoch milliseconds. The token itself is in the keychain. */
  renewedAt: 0,
  /** `null` for a session restored from the keychain alone, as after a reinstall on iOS. */
  userId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Payload: `{ userId, startedAt }`. */
    sessionStarted: (state, { payload }) => ({
      status: 'active',
      userId: payload.userId,
      renewedAt: payload.startedAt,
    }),
    sessionRestored: state => ({ ...state, status: 'active' }),
    sessionRenewed: (state, action) => ({ ...state, renewedAt: action.payload }),
    /** Payload: `{ userId }`. */
    sessionExpired: () => ({ ...initialState, status: 'expired' }),
    sessionEnded: () => initialState,
  },
  selectors: {
    selectIsSignedIn: state => state.status === 'active',
    selectIsSessionExpired: state => state.status === 'expired',
    selectRenewedAt: state => state.renewedAt,
  },
});

export const { sessionStarted, sessionRestored, sessionRenewed, sessionExpired, sessionEnded } =
  sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired, selectRenewedAt } = sessionSlice.selectors;
