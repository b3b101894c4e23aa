/** Tests whether staff can still change who takes part in `event`. */
export function isEventActive(event) {
  return event.state === 'published' || event.state === 'in_progress';
}
