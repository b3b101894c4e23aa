import { ListRow } from '../../../components';
import { useIsStacked } from '../useIsStacked';

/** A `ListRow` whose `value` moves below the title when the text is too large for one line. */
export function ValueRow({ value, ...props }) {
  const isStacked = useIsStacked();
  return <ListRow {...props} {...(isStacked ? { subtitle: value } : { value })} />;
}
