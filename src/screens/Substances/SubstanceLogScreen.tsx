export function SubstanceLogScreen() {
  return null;
}
