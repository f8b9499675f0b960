export function PaymentSettingsScreen() {
  return null;
}
