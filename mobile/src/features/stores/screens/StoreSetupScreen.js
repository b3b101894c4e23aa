export function StoreSetupScreen() {
  return null;
}
