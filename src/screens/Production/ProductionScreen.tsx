export function ProductionScreen() {
  return null;
}
