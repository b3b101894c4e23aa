import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ResultList } from './ResultList';
import { ResultsFooter } from './ResultsFooter';
import { Button, Header, ProgressBar, SearchField, Text, useConfirm } from '../../../components';
import { useScaledWidth, useStyles } from '../../../theme';
import { joinDetails, matchesSearchText } from '../../../utils/text';
import { QueueBanner } from '../../checkins/components/QueueBanner';
import { RejectedScansBanner } from '../../checkins/components/RejectedScansBanner';
import { filterByStatus } from '../../checkins/registrationList';
import { OpenTablesBanner } from '../../rounds/components/OpenTablesBanner';
import { findGaps } from '../placementShifts';
import {
  describeErrors,
  findDuplicatePlacements,
  findRowErrors,
  findUnplacedPlayers,
} from '../resultEntries';
import { useResultDraft } from '../useResultDraft';
import { useResultSubmission } from '../useResultSubmission';

const SEARCH_LABEL = 'Find a player';
const MIN_FULL_LABEL_WIDTH = 280;

const DISCARD_CONFIRMATION = {
  icon: 'pencil-off-outline',
  title: 'Discard your changes?',
  message: 'The results go back to how they were last saved.',
  confirmLabel: 'Discard changes',
};
const CLEAR_CONFIRMATION = {
  icon: 'eraser',
  title: 'Clear all results?',
  message: 'Every placement and record on this screen is emptied.',
  confirmLabel: 'Clear results',
};

/** Moves the `importedResults` route parameter, set by the import screen, into the draft. */
function useImportedResults(replaceResults) {
  const { setParams } = useNavigation();
  const { importedResults } = useRoute().params;
  useEffect(() => {
    if (importedResults) {
      replaceResults(importedResults);
      setParams({ importedResults: undefined });
    }
  }, [importedResults, replaceResults, setParams]);
}

export function ResultsEditor({ event, registrations, savedResults, onRefresh }) {
  const styles = useStyles(createStyles);
  const scaledWidth = useScaledWidth();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  // Missing placements are normal during entry; they become errors once Finalize is pressed.
  const [requiresAllPlacements, setRequiresAllPlacements] = useState(false);
  const [shouldRevealError, setShouldRevealError] = useState(false);
  const [editedPlayerId, setEditedPlayerId] = useState(null);

  const players = useMemo(() => filterByStatus(registrations, 'checked_in'), [registrations]);
  const draft = useResultDraft(event.id, savedResults, players);
  useImportedResults(draft.replaceResults);

  const visiblePlayers = useMemo(
    () =>
      draft.sortedPlayers.filter(({ displayName }) => matchesSearchText(displayName, searchText)),
    [draft.sortedPlayers, searchText],
  );
  const placedCount = players.length - findUnplacedPlayers(draft.entries, players).length;
  const errors = findRowErrors(draft.entries, players, { requiresAllPlacements });
  const errorSummary = describeErrors(errors);
  const firstErrorIndex = visiblePlayers.findIndex(({ id }) => id in errors);
  const isComplete = placedCount === players.length && !errorSummary;
  // With every player placed once, an out-of-range placement implies a gap.
  const hasOnlyRangeErrors =
    placedCount === players.length && findDuplicatePlacements(draft.entries, players).size === 0;
  const canCloseGaps = !draft.isOutdated && (!errorSummary || hasOnlyRangeErrors);

  function revealError() {
    setSearchText('');
    setEditedPlayerId(null);
    setShouldRevealError(true);
  }

  function revealMissingPlacements() {
    setRequiresAllPlacements(true);
    revealError();
  }

  // An effect, because the row is only in the list after the search has been cleared.
  useEffect(() => {
    if (shouldRevealError && firstErrorIndex >= 0) {
      listRef.current.scrollToIndex({ index: firstErrorIndex, viewPosition: 0.3, animated: true });
      AccessibilityInfo.announceForAccessibility(errorSummary);
      setShouldRevealError(false);
    }
  }, [errorSummary, firstErrorIndex, shouldRevealError]);

  const submission = useResultSubmission(event.id, draft, {
    onIncomplete: revealMissingPlacements,
    onFinalized: () => navigation.popTo('EventManagement', { eventId: event.id }),
  });

  async function resetEntries(confirmation, applyReset) {
    if (await confirm({ ...confirmation, cancelLabel: 'Keep editing', destructive: true })) {
      setRequiresAllPlacements(false);
      applyReset();
    }
  }

  function getNoticeAction() {
    if (errorSummary && !draft.isOutdated) {
      return { label: 'Show', onPress: revealError };
    }
    if (draft.isDirty) {
      return {
        label: 'Discard',
        onPress: () => resetEntries(DISCARD_CONFIRMATION, draft.discardEdits),
      };
    }
    return placedCount > 0
      ? {
          label: 'Clear',
          onPress: () => resetEntries(CLEAR_CONFIRMATION, () => draft.replaceResults([])),
        }
      : null;
  }

  return (
    <>
      <Header
        title="Enter results"
        subtitle={joinDetails(draft.isDirty && 'Unsaved', event.title)}
        trailing={
          <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={1.2}>
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {placedCount}
            </Text>{' '}
            of {players.length} placed
          </Text>
        }
      />
      <View style={styles.toolbar}>
        <ProgressBar value={placedCount / players.length} />
        <QueueBanner offlineMessage="Offline – save when you’re back online" />
        <RejectedScansBanner />
        <OpenTablesBanner eventId={event.id} />
        <View style={styles.tools}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            aria-label={SEARCH_LABEL}
            placeholder={scaledWidth < MIN_FULL_LABEL_WIDTH ? 'Find' : SEARCH_LABEL}
            style={styles.search}
          />
          <Button
            compact
            variant="secondary"
            icon="file-import-outline"
            label="Import"
            onPress={() => navigation.navigate('StandingsImport', { eventId: event.id })}
          />
        </View>
      </View>
      <ResultList
        ref={listRef}
        players={visiblePlayers}
        draft={draft}
        errors={errors}
        editedPlayerId={editedPlayerId}
        timeZone={event.store.timeZone}
        onEditPlacement={setEditedPlayerId}
        onRefresh={onRefresh}
      />
      <ResultsFooter
        errorSummary={errorSummary}
        gaps={canCloseGaps ? findGaps(draft.entries, players) : []}
        hasPlayers={players.length > 0}
        isComplete={isComplete}
        isOutdated={draft.isOutdated}
        isSaving={submission.isSaving}
        isFinalizing={submission.isFinalizing}
        noticeAction={getNoticeAction()}
        onCloseGaps={draft.closeGaps}
        onSave={() =>
          describeErrors(findRowErrors(draft.entries, players))
            ? revealError()
            : submission.saveResults()
        }
        onFinalize={() => (isComplete ? submission.finalizeEvent() : revealMissingPlacements())}
      />
    </>
  );
}

const createStyles = theme => ({
  toolbar: {
    gap: theme.spacing[3],
    padding: theme.size.screenPadding,
    paddingVertical: theme.spacing[2],
  },
  tools: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
  search: { flex: 1 },
});
