import { EmptyState, Header, QueryView, Screen, SkeletonList } from '../../../components';
import { useStyles } from '../../../theme';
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
  const styles = useStyles(createStyles);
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
      <QueryView
        query={query.data ? resultsQuery : query}
        skeleton={<SkeletonList rowCount={10} leadingSize={44} style={styles.skeleton} />}
      >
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

const createStyles = theme => ({ skeleton: { padding: theme.size.screenPadding } });
