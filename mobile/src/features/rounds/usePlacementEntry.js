import { useNavigation } from '@react-navigation/native';

import { useFillPlacementsMutation } from './organizerQueries';
import { countTables, getCurrentRound, matchesStandings } from './overview';
import { useRoundsQuery } from './queries';
import { useExclusiveMutation } from '../../api';
import { useActionSheet, useErrorToast } from '../../components';
import { useResultsQuery } from '../results/queries';

function hasEditedResults({ results, overview }) {
  return results.length > 0 && !overview.hasFilledResults;
}

/**
 * `enterPlacements` opens the results for Finalize, filled in from the standings.
 * `reviewPlacements` is called after a match result is saved. Both ask before they replace
 * placements that staff have edited.
 */
export function usePlacementEntry(eventId) {
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const showError = useErrorToast();
  const resultsQuery = useResultsQuery(eventId);
  const roundsQuery = useRoundsQuery(eventId);
  const reload = useExclusiveMutation({ mutationFn: refetchQueries });
  const fillPlacements = useFillPlacementsMutation(eventId);

  async function refetchQueries() {
    const [saved, rounds] = await Promise.all(
      [resultsQuery, roundsQuery].map(query => query.refetch({ throwOnError: true })),
    );
    return { results: saved.data.results, overview: rounds.data };
  }

  function openResults() {
    navigation.replace('ResultsEntry', { eventId });
  }

  function replaceResults(onSuccess) {
    fillPlacements.mutate(undefined, { onSuccess, onError: showError });
  }

  function confirmReplacement(onDone) {
    showActionSheet({
      title: 'Replace the saved placements?',
      message: 'They were edited by hand, so they don’t follow the match results.',
      actions: [
        { label: 'Keep the saved placements', icon: 'pencil-outline', onPress: () => onDone?.() },
        {
          label: 'Replace with the standings',
          icon: 'swap-horizontal',
          destructive: true,
          onPress: () => replaceResults(onDone),
        },
      ],
    });
  }

  function fillAndOpenResults(state) {
    if (hasEditedResults(state)) {
      confirmReplacement(openResults);
    } else if (matchesStandings(state.results, state.overview)) {
      openResults();
    } else {
      replaceResults(openResults);
    }
  }

  function offerReplacement(state) {
    if (hasEditedResults(state) && countTables(getCurrentRound(state.overview)).openCount === 0) {
      confirmReplacement();
    }
  }

  function reviewPlacements() {
    if (resultsQuery.data?.results.length !== 0) {
      reload.mutate(undefined, { onSuccess: offerReplacement, onError: showError });
    }
  }

  return {
    enterPlacements: () =>
      reload.mutate(undefined, { onSuccess: fillAndOpenResults, onError: showError }),
    reviewPlacements,
    isPending: reload.isPending || fillPlacements.isPending,
  };
}
