import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Layout';
import { getLiveValue } from '../../domain/chart/latestVitals';
import { joinDetails } from '../../domain/text';
import { formatTimeAgo, SECOND_MS } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLatestVitals } from '../../hooks/useLiveVitals';
import { vitalColors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { useChartContext } from './chartContext';

const ROWS = ['hr', 'spo2', 'etco2', 'bp'] as const;

/** The live values in one line, for the stages without the grid. A stale value is left out. */
export function LiveVitalsLine() {
  const { t } = useTranslation();
  const now = useCurrentTime(5 * SECOND_MS);
  const latest = useLatestVitals(useChartContext().chart);
  const values = ROWS.flatMap(row => {
    const value = getLiveValue(latest, row, now);
    return value && !value.isStale ? [{ row, ...value }] : [];
  });

  if (values.length === 0) {
    return null;
  }
  return (
    <Row wrap style={styles.line}>
      {values.map(({ row, text, measuredAt }) => (
        <AppText key={row} variant="label" isDense style={{ color: vitalColors[row].onDark }}>
          {joinDetails(
            `${t(`vitals.rows.${row}`)} ${text}`,
            row === 'bp' && formatTimeAgo(measuredAt, now),
          )}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: spacing.md, marginTop: -spacing.xs },
});
