/**
 * Returns the accessibility props of a control that can be selected. Without a `role`, a control
 * with a boolean `selected` is a checkbox and any other is a button.
 */
export function getSelectionProps(selected, role = selected === undefined ? 'button' : 'checkbox') {
  return role === 'button' || role === 'link'
    ? { role }
    : { role, 'aria-checked': Boolean(selected) };
}
