import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ResultHeadings, ResultRow } from './ResultRow';
import { EmptyState, useRefreshControl } from '../../../components';
import { useTheme } from '../../../theme';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { describePlayer } from '../../checkins/registrationList';
import { EMPTY_ENTRY, findDuplicatePlacements, getPlacement } from '../resultEntries';

const NO_PLAYERS = {
  icon: 'account-group-outline',
  title: 'Nobody has checked in yet',
  message: 'Check players in first, or import the standings to add them.',
};
const NO_MATCHES = { icon: 'account-search-outline', title: 'No checked-in player matches' };

/** `textWidth` is the window's width divided by the font scale. */
function getRowLayout(textWidth) {
  if (textWidth < 300) {
    return 'stacked';
  }
  return textWidth < 360 ? 'compact' : 'regular';
}

function useKeepButtonSpace() {
  const { size, spacing } = useTheme();
  return size.buttonCompact + spacing[6];
}

/** Keeps the button below the focused input above the keyboard. */
function ResultScrollView(props) {
  return <KeyboardAwareScrollView {...props} bottomOffset={useKeepButtonSpace()} />;
}

/**
 * `errors` maps a registration id to its row's message. `editedPlayerId` identifies the row whose
 * placement was typed last, or is null.
 */
export function ResultList({
  ref,
  players,
  draft,
  errors,
  editedPlayerId,
  timeZone,
  onEditPlacement,
  onRefresh,
}) {
  const paddingBottom = useKeepButtonSpace();
  const timeFormatter = useTimeFormatter(timeZone);
  const { width, fontScale } = useWindowDimensions();
  const layout = getRowLayout(width / fontScale);
  const { entries, changeField } = draft;
  const duplicatePlacements = findDuplicatePlacements(entries, draft.sortedPlayers);
  const editedPlayer = players.find(({ id }) => id === editedPlayerId);
  const editedPlacement = editedPlayer && getPlacement(entries, editedPlayer);

  const handleChangeField = useCallback(
    (registrationId, field, text) => {
      if (field === 'placement') {
        onEditPlacement(registrationId);
      }
      changeField(registrationId, field, text);
    },
    [changeField, onEditPlacement],
  );

  // A typed duplicate has its button on the edited row only, because a row that grew above it
  // would move the focused input.
  function canKeepPlacement(player) {
    const placement = getPlacement(entries, player);
    return (
      duplicatePlacements.has(placement) &&
      (player === editedPlayer || placement !== editedPlacement)
    );
  }

  return (
    <>
      {players.length > 0 && <ResultHeadings layout={layout} />}
      <FlashList
        ref={ref}
        data={players}
        keyExtractor={player => player.id}
        renderItem={({ item: player }) => (
          <ResultRow
            player={player}
            entry={entries[player.id] ?? EMPTY_ENTRY}
            detail={player.hasDuplicateName ? describePlayer(player, timeFormatter) : undefined}
            error={errors[player.id]}
            layout={layout}
            canKeepPlacement={canKeepPlacement(player)}
            onChangeField={handleChangeField}
            onKeepPlacement={draft.keepPlacement}
            onTogglePlayer={draft.togglePlayer}
          />
        )}
        ListEmptyComponent={
          <EmptyState {...(draft.sortedPlayers.length === 0 ? NO_PLAYERS : NO_MATCHES)} />
        }
        contentContainerStyle={{ paddingBottom }}
        renderScrollComponent={ResultScrollView}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
