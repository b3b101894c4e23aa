export function MyStoreScreen() {
  return null;
}
