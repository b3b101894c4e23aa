import { createSlice } from '@reduxjs/toolkit';

/**
 * Results that were edited on this device and not saved yet, by event id.
 *
 * @typedef {object} ResultDraft
 * @property {Record<string, import('./resultEntries').ResultEntry>} entries
 * @property {ResultDraft['entries']} sortEntries The entries that order the rows.
 * @property {number} revision The saved revision that the edits started from.
 */

const resultDraftsSlice = createSlice({
  name: 'resultDrafts',
  initialState: {},
  reducers: {
    setResultDraft(state, { payload: { eventId, draft } }) {
      state[eventId] = draft;
    },
    removeResultDraft(state, { payload: eventId }) {
      delete state[eventId];
    },
  },
});

export const resultDraftsReducer = resultDraftsSlice.reducer;
export const { setResultDraft, removeResultDraft } = resultDraftsSlice.actions;

/** @returns {ResultDraft | undefined} */
export function selectResultDraft(state, eventId) {
  return state.resultDrafts[eventId];
}

export function selectResultDraftEventIds(state) {
  return Object.keys(state.resultDrafts);
}

export function selectHasResultDrafts(state) {
  return selectResultDraftEventIds(state).length > 0;
}
