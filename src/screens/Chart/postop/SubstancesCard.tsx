export function SubstancesCard() {
  return null;
}
