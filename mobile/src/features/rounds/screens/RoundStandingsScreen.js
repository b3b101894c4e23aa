import { useState } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  Header,
  IconLabel,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenList,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useCurrentUser } from '../../accounts/queries';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { PlayerListSkeleton } from '../components/RoundSkeleton';
import { StandingRow } from '../components/StandingRow';
import { TiebreakerSheet } from '../components/TiebreakerSheet';
import { useRoundStandingsQuery } from '../queries';
import { useDropConfirmation } from '../useDropConfirmation';
import { useLiveRounds } from '../useLiveRounds';

/** Shared by both roles. An organizer also drops players here. */
export function RoundStandingsScreen({ route }) {
  const { eventId } = route.params;
  const styles = useStyles(createStyles);
  const query = useLiveRounds(eventId);
  const standingsQuery = useRoundStandingsQuery(eventId);
  const { event, overview } = query.data ?? {};
  const isOrganizer = useCurrentUser().role === 'organizer';
  const isServerReachable = useIsServerReachable();
  const confirmDropChange = useDropConfirmation(eventId);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const canDropPlayers = isOrganizer && isServerReachable && event?.state === 'in_progress';

  const header = (
    <View style={styles.header}>
      <ConnectionBanner />
      <ListGroup>
        <ListRow
          icon="scale-balance"
          title="How ties are broken"
          onPress={() => setIsExplanationVisible(true)}
        />
      </ListGroup>
      {canDropPlayers && (
        <IconLabel icon="exit-run" label="Tap a player to drop them or bring them back." />
      )}
    </View>
  );

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Standings" subtitle={event?.title} />
      <QueryView query={overview ? standingsQuery : query} skeleton={<PlayerListSkeleton />}>
        {players => (
          <>
            <ScreenList
              data={players}
              keyExtractor={player => player.registrationId}
              renderItem={({ item }) => (
                <StandingRow
                  player={item}
                  tiebreakers={overview.tiebreakers}
                  isCurrentUser={item.registrationId === overview.myRegistrationId}
                  onPress={canDropPlayers ? confirmDropChange : undefined}
                />
              )}
              onRefresh={standingsQuery.refetch}
              ListHeaderComponent={header}
              emptyState={
                <EmptyState
                  icon="format-list-numbered"
                  title="No players yet"
                  message="Players appear here as they check in."
                />
              }
            />
            {isExplanationVisible && (
              <TiebreakerSheet overview={overview} onClose={() => setIsExplanationVisible(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const createStyles = theme => ({
  header: { gap: theme.spacing[3], paddingVertical: theme.spacing[2] },
});
