import { useNavigation } from '@react-navigation/native';

import { useFillPlacementsMutation } from './organizerQueries';
import { matchesStandings } from './overview';
import { useExclusiveMutation } from '../../api';
import { useActionSheet, useErrorToast } from '../../components';
import { useResultsQuery } from '../results/queries';

/**
 * `enterPlacements` opens the results for Finalize, filled in from the standings. It asks before
 * it replaces saved placements that differ from them.
 */
export function usePlacementEntry(eventId, overview) {
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const showError = useErrorToast();
  const { refetch } = useResultsQuery(eventId);
  const reloadResults = useExclusiveMutation({ mutationFn: () => refetch({ throwOnError: true }) });
  const fillPlacements = useFillPlacementsMutation(eventId);

  function openResults() {
    navigation.replace('ResultsEntry', { eventId });
  }

  function replaceResults() {
    fillPlacements.mutate(undefined, { onSuccess: openResults, onError: showError });
  }

  function confirmReplacement() {
    showActionSheet({
      title: 'Replace the saved placements?',
      message: 'They differ from the standings.',
      actions: [
        { label: 'Keep the saved placements', icon: 'pencil-outline', onPress: openResults },
        {
          label: 'Replace with the standings',
          icon: 'swap-horizontal',
          destructive: true,
          onPress: replaceResults,
        },
      ],
    });
  }

  function handleSavedResults({ data: { results } }) {
    if (results.length === 0) {
      replaceResults();
    } else if (matchesStandings(results, overview)) {
      openResults();
    } else {
      confirmReplacement();
    }
  }

  return {
    enterPlacements: () =>
      reloadResults.mutate(undefined, { onSuccess: handleSavedResults, onError: showError }),
    isPending: reloadResults.isPending || fillPlacements.isPending,
  };
}
