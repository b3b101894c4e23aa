import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { EVENTS_PER_STORE } from '../nearestRows';

/** The store whose cards are open. A selection ends when the search's `criteria` change. */
export function useStoreSelection({ criteria, stores }) {
  const { haptics } = useServices();
  const [selection, setSelection] = useState(null);

  const selectStore = useCallback(
    ({ storeId }, eventIndex = 0) => {
      haptics.triggerFeedback('selection');
      Keyboard.dismiss();
      setSelection({ storeId, eventIndex, criteria });
    },
    [criteria, haptics],
  );

  return {
    selectedStore: stores.find(
      store => selection?.criteria === criteria && store.storeId === selection.storeId,
    ),
    eventIndex: selection?.eventIndex,
    selectStore,
    showUnlistedEvents: useCallback(store => selectStore(store, EVENTS_PER_STORE), [selectStore]),
    clearSelection: useCallback(() => setSelection(null), []),
  };
}
