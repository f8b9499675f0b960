import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../components/common/Layout';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

const ROW_COUNT = 9;
const COLUMN_COUNT = 5;

/** The shape of the dark bar and the grid. */
export function ChartSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack fill role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.bar} />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} gap="xl" style={[styles.row, { opacity: 1 - rowIndex / ROW_COUNT }]}>
          {Array.from({ length: COLUMN_COUNT }, (__, columnIndex) => (
            <View key={columnIndex} style={styles.cell} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  skeleton: { overflow: 'hidden', backgroundColor: colors.surface },
  bar: { height: sizes.touchTarget, backgroundColor: colors.dark },
  row: {
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.gridLine,
  },
  cell: { flex: 1, height: 12, borderRadius: radii.round, backgroundColor: colors.border },
});
