import { memo } from 'react';

import {
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScreenList,
  SkeletonList,
} from '../../../components';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { useCurrentUser } from '../../accounts/queries';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useSearchPosition } from '../../search/useSearchPosition';
import { PinnedRow, PlayerRow, PlayerRowHeader } from '../components/PlayerRow';
import { useLeaderboardQuery, useRanksQuery } from '../queries';

// The player's own row is pinned below the list when it would otherwise need scrolling.
const VISIBLE_ROW_COUNT = 10;

export function LeaderboardScreen({ navigation, route }) {
  const { gameId, gameName } = route.params;
  const styles = useStyles(createStyles);
  const user = useCurrentUser();
  const { position } = useSearchPosition();
  const query = useLeaderboardQuery(gameId, position);
  const ownRank = useRanksQuery(position).data?.find(gameRank => gameRank.gameId === gameId);
  const isOwnRankPinned =
    ownRank && query.data?.slice(0, VISIBLE_ROW_COUNT).every(entry => entry.userId !== user.id);
  return (
    <Screen edges={['top', 'bottom']}>
      <Header title={gameName} subtitle="Top 50 within 50 km" />
      <ConnectionBanner style={styles.inset} />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={10} leadingSize={36} round style={styles.inset} />}
      >
        {entries => (
          <ScreenList
            data={entries}
            keyExtractor={entry => entry.userId}
            renderItem={({ item }) => (
              <LeaderboardRow entry={item} isCurrentUser={item.userId === user.id} />
            )}
            onRefresh={query.refetch}
            ListHeaderComponent={<PlayerRowHeader score="XP" />}
            emptyState={
              <EmptyState
                icon="podium"
                title="Nobody is ranked here yet"
                message={`Play ${gameName} nearby to take the top spot.`}
                actionLabel="Find events"
                onAction={() => navigation.popTo('PlayerTabs', { screen: 'Map' })}
              />
            }
          />
        )}
      </QueryView>
      {isOwnRankPinned && (
        <PinnedRow>
          <LeaderboardRow entry={{ ...user, rank: ownRank.rank, xp: ownRank.xp }} isCurrentUser />
        </PinnedRow>
      )}
    </Screen>
  );
}

const LeaderboardRow = memo(({ entry, isCurrentUser }) => (
  <PlayerRow
    player={entry}
    rank={entry.rank}
    detail={`Level ${entry.level}`}
    score={formatNumber(entry.xp)}
    label={`Rank ${entry.rank}, ${entry.displayName}, level ${entry.level}, ${formatNumber(entry.xp)} XP`}
    isCurrentUser={isCurrentUser}
  />
));

const createStyles = theme => ({
  inset: { marginHorizontal: theme.size.screenPadding, marginTop: theme.spacing[2] },
});
