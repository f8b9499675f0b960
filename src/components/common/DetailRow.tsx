import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';

/** A read-only label and value. It renders nothing without a value. */
export function DetailRow({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) {
    return null;
  }
  return (
    <Row wrap justify="space-between" align="flex-start" style={styles.row}>
      <AppText color="muted">{label}</AppText>
      <AppText align="right" style={layoutStyles.shrink}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: 0 },
});
