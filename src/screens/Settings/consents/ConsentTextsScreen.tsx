export function ConsentTextsScreen() {
  return null;
}
