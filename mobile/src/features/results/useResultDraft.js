import { useEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

import { closeGaps, describeShift, shiftOtherPlayers } from './placementShifts';
import { removeResultDraft, selectResultDraft, setResultDraft } from './resultDraftsSlice';
import {
  areEntriesEqual,
  hasUnplacedRecord,
  setEntryField,
  sortByPlacement,
  toEntries,
  togglePlacement,
} from './resultEntries';
import { useToast } from '../../components';

/** The actions read the draft from `store`, so they do not change, or re-render rows, with it. */
function createDraftActions({ store, eventId, savedDraft, players, showToast }) {
  const getDraft = () => selectResultDraft(store.getState(), eventId) ?? savedDraft;
  const updateDraft = changes =>
    store.dispatch(setResultDraft({ eventId, draft: { ...getDraft(), ...changes } }));
  const discardEdits = () => store.dispatch(removeResultDraft(eventId));

  function applyShift(shiftEntries) {
    const { entries } = getDraft();
    const shiftedEntries = shiftEntries(entries);
    updateDraft({ entries: shiftedEntries });
    showToast(describeShift(entries, shiftedEntries, players));
  }

  return {
    discardEdits,
    changeField: (registrationId, field, text) =>
      updateDraft({ entries: setEntryField(getDraft().entries, registrationId, field, text) }),
    togglePlayer: registrationId =>
      updateDraft({ entries: togglePlacement(getDraft().entries, players, registrationId) }),
    keepPlacement: registrationId =>
      applyShift(entries => shiftOtherPlayers(entries, players, registrationId)),
    closeGaps: () => applyShift(entries => closeGaps(entries, players)),
    replaceResults(results) {
      const entries = toEntries(results);
      updateDraft({ entries, sortEntries: entries });
    },
    /** Keeps the draft if it was edited during the request or has input that was not sent. */
    markSaved: (savedEntries, revision) =>
      getDraft().entries !== savedEntries || hasUnplacedRecord(savedEntries, players)
        ? updateDraft({ revision })
        : discardEdits(),
  };
}

/**
 * The entries being edited. Without edits they follow `savedResults`. Edits stay on the device
 * until saved or discarded, with the `revision` that they started from, which reveals a conflict.
 *
 * Rows must not move under the organizer's finger, so only a save or an import reorders them.
 */
export function useResultDraft(eventId, savedResults, players) {
  const store = useStore();
  const showToast = useToast();
  const editedDraft = useSelector(state => selectResultDraft(state, eventId));
  const savedDraft = useMemo(() => {
    const entries = toEntries(savedResults.results);
    return { entries, sortEntries: entries, revision: savedResults.revision };
  }, [savedResults]);
  const actions = useMemo(
    () => createDraftActions({ store, eventId, savedDraft, players, showToast }),
    [store, eventId, savedDraft, players, showToast],
  );
  const { entries, sortEntries, revision } = editedDraft ?? savedDraft;
  const isDirty = !areEntriesEqual(entries, savedDraft.entries);

  // After a save whose response was lost, the draft's old revision would cause a false conflict.
  useEffect(() => {
    if (editedDraft && !isDirty) {
      actions.discardEdits();
    }
  }, [actions, editedDraft, isDirty]);

  const sortedPlayers = useMemo(
    () => sortByPlacement(sortEntries, players),
    [sortEntries, players],
  );
  const isOutdated = isDirty && revision < savedDraft.revision;
  return { entries, revision, sortedPlayers, isDirty, isOutdated, ...actions };
}
