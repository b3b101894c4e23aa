import { memo } from 'react';
import { View } from 'react-native';

import { PinnedRow, PlayerRow, PlayerRowHeader } from './PlayerRow';
import { Podium, PODIUM_STEPS } from './Podium';
import { EmptyState, QueryView, ScreenList, Skeleton, SkeletonList } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatNumber, formatRecord } from '../../../utils/numbers';
import { useCurrentUser } from '../../accounts/queries';
import { useStandingsQuery } from '../queries';
import { describeStanding } from '../standingText';

// The player's own row is pinned below the list when it would otherwise need scrolling.
const MAX_VISIBLE_PLACEMENT = 9;

/** The final results of an event: a podium above a virtualized list. It fills its parent. */
export function Standings({ eventId }) {
  const query = useStandingsQuery(eventId);
  return (
    <QueryView query={query} skeleton={<StandingsSkeleton />}>
      {standings => <StandingList standings={standings} onRefresh={query.refetch} />}
    </QueryView>
  );
}

function StandingList({ standings, onRefresh }) {
  const currentUserId = useCurrentUser().id;
  const ownStanding = standings.find(standing => standing.userId === currentUserId);
  const rows = standings.slice(PODIUM_STEPS.length);
  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={standing => standing.registrationId}
        renderItem={({ item }) => (
          <StandingRow standing={item} isCurrentUser={item.userId === currentUserId} />
        )}
        onRefresh={onRefresh}
        emptyState={
          standings.length === 0 && (
            <EmptyState
              plain
              icon="podium"
              title="No standings"
              message="This event finished without results."
            />
          )
        }
        ListHeaderComponent={
          <>
            <Podium standings={standings} currentUserId={currentUserId} />
            {rows.length > 0 && (
              <PlayerRowHeader detail={rows.some(formatRecord) ? 'W–L–D' : null} score="XP" />
            )}
          </>
        }
      />
      {ownStanding?.placement > MAX_VISIBLE_PLACEMENT && (
        <PinnedRow>
          <StandingRow standing={ownStanding} isCurrentUser />
        </PinnedRow>
      )}
    </>
  );
}

const StandingRow = memo(({ standing, isCurrentUser }) => (
  <PlayerRow
    player={standing}
    rank={standing.placement}
    detail={formatRecord(standing)}
    score={standing.isGuest ? 'Guest' : `+${formatNumber(standing.xpAwarded)}`}
    label={describeStanding(standing)}
    isCurrentUser={isCurrentUser}
  />
));

function StandingsSkeleton() {
  const { radius } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.skeleton}>
      <View style={styles.podium}>
        {PODIUM_STEPS.map(({ placement, height, avatarSize }) => (
          <View key={placement} style={styles.column}>
            <Skeleton width={avatarSize} height={avatarSize} radius={radius.pill} />
            <Skeleton width="60%" />
            <Skeleton height={height} radius={radius.input} />
          </View>
        ))}
      </View>
      <SkeletonList leadingSize={36} round />
    </View>
  );
}

const createStyles = theme => ({
  skeleton: {
    gap: theme.spacing[8],
    padding: theme.size.screenPadding,
    paddingTop: theme.spacing[12],
  },
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing[1] },
  column: { flex: 1, alignItems: 'center', gap: theme.spacing[4] },
});
