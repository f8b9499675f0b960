export function ConsiderationsScreen() {
  return null;
}
