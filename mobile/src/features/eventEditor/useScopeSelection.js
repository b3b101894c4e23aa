import { useActionSheet } from '../../components';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

/**
 * Returns `selectScope(event, title, onSelect)`, which asks which occurrences of a repeating event
 * to change. An event without later occurrences gets the scope `this` at once.
 */
export function useScopeSelection() {
  const showActionSheet = useActionSheet();

  return function selectScope(event, title, onSelect) {
    if (!event?.laterOccurrenceCount) {
      onSelect('this');
      return;
    }
    const dateText = formatDate(event.startsAt, 'long', event.store.timeZone);
    showActionSheet({
      title,
      message: 'This event repeats.',
      actions: [
        {
          label: 'This event only',
          subtitle: dateText,
          icon: 'calendar-outline',
          onPress: () => onSelect('this'),
        },
        {
          label: 'This and later events',
          subtitle: `${dateText} and ${formatCount(event.laterOccurrenceCount, 'later date')}`,
          icon: 'calendar-multiple',
          onPress: () => onSelect('following'),
        },
      ],
    });
  };
}
