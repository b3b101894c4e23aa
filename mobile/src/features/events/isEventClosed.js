export function isEventClosed(event) {
  return event.state === 'finalized' || event.state === 'cancelled';
}
