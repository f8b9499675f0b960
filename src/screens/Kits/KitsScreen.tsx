export function KitsScreen() {
  return null;
}
