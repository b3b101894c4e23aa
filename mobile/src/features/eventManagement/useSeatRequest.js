import { useConfirm } from '../../components';

/**
 * Wraps a `mutation` that needs a free seat. For a full event it offers to raise the capacity, and
 * resolves to null when the organizer declines.
 */
export function useSeatRequest({ mutateAsync }) {
  const confirm = useConfirm();

  return async function requestSeat(variables) {
    try {
      return await mutateAsync(variables);
    } catch (error) {
      if (error.code !== 'event_full' || error.details.capacity >= error.details.maxCapacity) {
        throw error;
      }
    }
    const isConfirmed = await confirm({
      icon: 'seat-outline',
      title: 'This event is full',
      message: 'Raise the capacity by one? The new seat goes to this player.',
      confirmLabel: 'Raise capacity',
    });
    return isConfirmed ? mutateAsync({ ...variables, raiseCapacity: true }) : null;
  };
}
