export function MyEventsScreen() {
  return null;
}
