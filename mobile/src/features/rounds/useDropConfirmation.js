import { useCallback } from 'react';

import { useDropMutation } from './queries';
import { useConfirm, useErrorToast } from '../../components';

function getConfirmation({ pairingName, isDropped }, isCurrentUser) {
  if (isDropped) {
    return {
      title: `Bring ${pairingName} back?`,
      message: 'They’ll be paired again from the next round.',
      confirmLabel: 'Bring back',
    };
  }
  return isCurrentUser
    ? {
        title: 'Drop from the event?',
        message: 'You won’t be paired again. You keep your results, your placement and its XP.',
        confirmLabel: 'Drop out',
        cancelLabel: 'Keep playing',
      }
    : {
        title: `Drop ${pairingName}?`,
        message: 'They won’t be paired again. Their current table still needs a result.',
        confirmLabel: 'Drop player',
      };
}

/** Returns a function that asks, then drops an active player or brings a dropped one back. */
export function useDropConfirmation(eventId, myRegistrationId) {
  const { mutate: updateDrop } = useDropMutation(eventId);
  const confirm = useConfirm();
  const showError = useErrorToast();

  return useCallback(
    async player => {
      const { registrationId } = player;
      const isDropped = !player.isDropped;
      const confirmation = getConfirmation(player, registrationId === myRegistrationId);
      if (await confirm({ ...confirmation, icon: 'exit-run', destructive: isDropped })) {
        updateDrop({ registrationId, isDropped }, { onError: showError });
      }
    },
    [confirm, myRegistrationId, showError, updateDrop],
  );
}
