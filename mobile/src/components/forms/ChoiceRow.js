import { Icon } from '../basic/Icon';
import { ListRow } from '../layout/ListRow';

/** A `ListRow` that is a radio button, or a checkbox with `multiple`. */
export function ChoiceRow({ selected, multiple = false, ...rowProps }) {
  return (
    <ListRow
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      hasChevron={false}
      trailing={
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          tone={selected ? 'brand' : 'muted'}
        />
      }
      {...rowProps}
    />
  );
}
