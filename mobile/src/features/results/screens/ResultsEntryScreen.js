import { View } from 'react-native';

import { EmptyState, Header, QueryView, Screen, Skeleton, SkeletonList } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useManagedEvent } from '../../checkins/useManagedEvent';
import { ResultsEditor } from '../components/ResultsEditor';
import { useResultsQuery } from '../queries';

const NOT_RUNNING_TITLES = {
  draft: 'This event hasn’t started',
  published: 'This event hasn’t started',
  finalized: 'These results are final',
  cancelled: 'This event was cancelled',
};

export function ResultsEntryScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, registrations, query } = useManagedEvent(eventId);
  const resultsQuery = useResultsQuery(eventId);

  if (query.data && resultsQuery.data && event.state === 'in_progress') {
    return (
      <Screen>
        <ResultsEditor
          event={event}
          registrations={registrations}
          savedResults={resultsQuery.data}
          onRefresh={query.refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title="Enter results" subtitle={event?.title} />
      <QueryView query={query.data ? resultsQuery : query} skeleton={<ResultsSkeleton />}>
        {() => (
          <EmptyState
            plain
            icon="podium"
            title={NOT_RUNNING_TITLES[event.state]}
            message="Results can be entered while the event is running."
            actionLabel="View event"
            onAction={() => navigation.popTo('EventManagement', { eventId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ResultsSkeleton() {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.skeleton}>
      <Skeleton height={size.progressBar} />
      <Skeleton height={size.searchBar} radius={radius.pill} />
      <SkeletonList rowCount={9} leadingSize={size.touchTarget} />
    </View>
  );
}

const createStyles = theme => ({
  skeleton: {
    gap: theme.spacing[3],
    padding: theme.size.screenPadding,
    paddingTop: theme.spacing[2],
  },
});
