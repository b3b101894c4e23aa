import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ResultHeadings, ResultRow } from './ResultRow';
import { EmptyState, useRefreshControl } from '../../../components';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { describePlayer } from '../../checkins/registrationList';
import { EMPTY_ENTRY } from '../resultEntries';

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

/** `errors` maps a registration id to its row's message. */
export function ResultList({ ref, players, draft, errors, timeZone, onRefresh }) {
  const timeFormatter = useTimeFormatter(timeZone);
  const { width, fontScale } = useWindowDimensions();
  const layout = getRowLayout(width / fontScale);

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
            entry={draft.entries[player.id] ?? EMPTY_ENTRY}
            detail={player.hasDuplicateName ? describePlayer(player, timeFormatter) : undefined}
            error={errors[player.id]}
            layout={layout}
            onChangeField={draft.changeField}
            onTogglePlayer={draft.togglePlayer}
          />
        )}
        ListEmptyComponent={
          <EmptyState {...(draft.sortedPlayers.length === 0 ? NO_PLAYERS : NO_MATCHES)} />
        }
        renderScrollComponent={KeyboardAwareScrollView}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
