import { useCallback } from 'react';

import { useToast } from './OverlayProvider';
import { getErrorMessage } from '../../api';

/** @returns {(error: Error) => void} Suits a mutation's `onError`. */
export function useErrorToast() {
  const showToast = useToast();
  return useCallback(error => showToast(getErrorMessage(error), { tone: 'danger' }), [showToast]);
}
