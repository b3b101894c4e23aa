import { useNavigation } from '@react-navigation/native';

import { useFillPlacementsMutation } from './organizerQueries';
import { useErrorToast } from '../../components';

/** `openResults` saves the standings as the event's placements and opens them for Finalize. */
export function usePlacementEntry(eventId) {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { mutate: fillPlacements, isPending } = useFillPlacementsMutation(eventId);

  function openResults() {
    fillPlacements(undefined, {
      onSuccess: () => navigation.replace('ResultsEntry', { eventId }),
      onError: showError,
    });
  }

  return { openResults, isPending };
}
