import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MatchResultSheet } from './MatchResultSheet';
import { MatchRow } from './MatchRow';
import { Divider, ScreenList, SearchField, Tabs, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { matchesSearchText } from '../../../utils/text';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { hasResult, indexPlayers, isBye } from '../overview';

const MIN_MATCH_COUNT_FOR_SEARCH = 6;

const FILTERS = {
  all: { label: 'All', includesMatch: () => true },
  disputed: {
    label: 'Disputed',
    includesMatch: match => match.status === 'disputed',
    emptyText: 'Every dispute is settled.',
  },
  pending: {
    label: 'Pending',
    includesMatch: match => match.status === 'pending',
    emptyText: 'No table is still playing.',
  },
  reported: {
    label: 'Reported',
    includesMatch: match => hasResult(match) && !isBye(match),
    emptyText: 'No results yet.',
  },
};

function createNameFilter(searchText, playersById) {
  return {
    includesMatch: match =>
      match.registrationIds.some(id =>
        matchesSearchText(playersById.get(id).pairingName, searchText),
      ),
    emptyText: 'Nobody by that name is in this round.',
  };
}

/** "Disputed" is listed only while it has tables or is selected. */
function getTabOptions(matches, selectedFilter) {
  const tables = matches.filter(match => !isBye(match));
  return Object.entries(FILTERS)
    .map(([value, { label, includesMatch }]) => ({
      value,
      label,
      count: tables.filter(includesMatch).length,
    }))
    .filter(({ value, count }) => value !== 'disputed' || count > 0 || value === selectedFilter);
}

/**
 * The tables of `round`, below `children`. Pressing one opens its result. A search hides `children`
 * and the tabs, so that the matching tables are above the keyboard.
 */
export function MatchList({ eventId, overview, round, onRefresh, onResultSaved, children }) {
  const styles = useStyles(createStyles);
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const [openMatchId, setOpenMatchId] = useState(null);
  const playersById = useMemo(() => indexPlayers(overview.players), [overview.players]);
  const openMatch = round.matches.find(match => match.id === openMatchId);
  const isSearching = searchText.trim() !== '';
  const { includesMatch, emptyText } = isSearching
    ? createNameFilter(searchText, playersById)
    : FILTERS[filter];

  function handleResultSaved() {
    setOpenMatchId(null);
    onResultSaved();
  }

  return (
    <>
      <ScreenList
        data={round.matches.filter(includesMatch)}
        keyExtractor={match => match.id}
        renderItem={({ item }) => (
          <MatchRow match={item} playersById={playersById} onPress={setOpenMatchId} />
        )}
        onRefresh={onRefresh}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            {(isSearching || round.matches.length >= MIN_MATCH_COUNT_FOR_SEARCH) && (
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder="Find a player"
              />
            )}
            {!isSearching && children}
            <ConnectionBanner />
            {!isSearching && (
              <Tabs
                options={getTabOptions(round.matches, filter)}
                value={filter}
                onChange={setFilter}
                style={styles.tabs}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {emptyText}
          </Text>
        }
      />
      {openMatch && (
        <MatchResultSheet
          eventId={eventId}
          overview={overview}
          round={round}
          match={openMatch}
          players={openMatch.registrationIds.map(id => playersById.get(id))}
          onSaved={handleResultSaved}
          onClose={() => setOpenMatchId(null)}
        />
      )}
    </>
  );
}

const createStyles = theme => ({
  header: { gap: theme.spacing[4], paddingTop: theme.spacing[2] },
  tabs: { marginHorizontal: -theme.size.screenPadding, marginTop: -theme.spacing[2] },
  empty: { paddingVertical: theme.spacing[12] },
});
