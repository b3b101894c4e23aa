import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from '../components';

/**
 * Asks before the screen closes while `isDirty`, by its button, Android's back or iOS's swipe.
 *
 * @returns {(navigate?: () => void) => void} Leaves without the question, as after a save.
 * `navigate` is `goBack` by default.
 */
export function useDiscardConfirmation(isDirty) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you’ve entered here hasn’t been saved.',
        icon: 'pencil-off-outline',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(
    (navigate = navigation.goBack) => {
      isLeavingRef.current = true;
      navigate();
    },
    [navigation],
  );
}
