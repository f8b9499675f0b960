import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';

/** A read-only label and value. It renders nothing without a value. */
export function DetailRow({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) {
    return null;
  }
  return (
    <Row gap="lg" align="flex-start">
      <AppText color="muted">{label}</AppText>
      <AppText align="right" style={layoutStyles.fill}>
        {value}
      </AppText>
    </Row>
  );
}
