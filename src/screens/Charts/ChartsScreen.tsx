export function ChartsScreen() {
  return null;
}
