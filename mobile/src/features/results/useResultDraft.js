import { useCallback, useMemo, useState } from 'react';

import {
  hasUnplacedRecord,
  setEntryField,
  sortByPlacement,
  toEntries,
  togglePlacement,
} from './resultEntries';

/**
 * The entries being edited. Without edits they follow `savedResults`; with edits they keep the
 * `revision` that they started from, so that the server can detect a conflict.
 *
 * Rows must not move under the organizer's finger, so only a save or an import reorders them.
 */
export function useResultDraft(savedResults, players) {
  const [editedDraft, setEditedDraft] = useState(null);
  const savedDraft = useMemo(() => {
    const entries = toEntries(savedResults.results);
    return { entries, sortEntries: entries, revision: savedResults.revision };
  }, [savedResults]);
  const { entries, sortEntries, revision } = editedDraft ?? savedDraft;

  const updateDraft = useCallback(
    getChanges =>
      setEditedDraft(previous => {
        const draft = previous ?? savedDraft;
        return { ...draft, ...getChanges(draft.entries) };
      }),
    [savedDraft],
  );

  const actions = useMemo(
    () => ({
      changeField: (registrationId, field, text) =>
        updateDraft(current => ({ entries: setEntryField(current, registrationId, field, text) })),
      togglePlayer: registrationId =>
        updateDraft(current => ({ entries: togglePlacement(current, players, registrationId) })),
      replaceResults: results =>
        updateDraft(() => ({ entries: toEntries(results), sortEntries: toEntries(results) })),
      /** Keeps the draft if it was edited during the request or has input that was not sent. */
      markSaved: (savedEntries, savedRevision) =>
        setEditedDraft(draft =>
          draft && (draft.entries !== savedEntries || hasUnplacedRecord(savedEntries))
            ? { ...draft, revision: savedRevision }
            : null,
        ),
    }),
    [players, updateDraft],
  );

  const sortedPlayers = useMemo(
    () => sortByPlacement(sortEntries, players),
    [sortEntries, players],
  );
  return { entries, revision, sortedPlayers, isDirty: editedDraft !== null, ...actions };
}
