import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';

/** A read-only label and value. It renders nothing without a value. */
export function DetailRow({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) {
    return null;
  }
  // A value that is too long for the row moves below the label, where it starts at the left edge.
  const isList = value.includes('\n');
  return (
    <Row wrap justify="space-between" align="flex-start" style={styles.row}>
      <AppText color="muted">{label}</AppText>
      <AppText align={isList ? 'right' : undefined} style={layoutStyles.shrink}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: 0 },
});
