import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Row, Stack } from '../../../components/common/Layout';
import { VITAL_ROWS } from '../../../domain/chart/cells';
import { getLiveValue } from '../../../domain/chart/latestVitals';
import { joinDetails } from '../../../domain/text';
import { formatTimeAgo, SECOND_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useLatestVitals } from '../../../hooks/useLiveVitals';
import { colors, vitalColors } from '../../../styles/colors';
import { useChartContext } from '../chartContext';
import { BufferingNote } from '../kit/BufferingNote';

// Wide enough for the usual digits, so the strip does not shift between 99 and 100.
const MIN_WIDTHS = { hr: 48, bp: 96, spo2: 48, etco2: 32, rr: 32, temp: 48 };

export function LiveStrip() {
  return (
    <>
      <LiveValues />
      <BufferingNote />
    </>
  );
}

function LiveValues() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const now = useCurrentTime(5 * SECOND_MS);
  const latest = useLatestVitals(useChartContext().chart);
  const rows = VITAL_ROWS.filter(row => isTablet || row !== 'temp');

  if (rows.every(row => getLiveValue(latest, row, now) === null)) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start" justify="space-between">
      {rows.map(row => {
        const value = getLiveValue(latest, row, now);
        const color = value && !value.isStale ? vitalColors[row].onDark : colors.staleOnDark;
        const age = value && formatTimeAgo(value.measuredAt, now);
        return (
          <Stack
            key={row}
            testID={`live-${row}`}
            fill={isTablet}
            style={{ minWidth: MIN_WIDTHS[row] }}
          >
            <AppText variant="caption" numberOfLines={1} isDense style={{ color }}>
              {joinDetails(
                t(`vitals.rows.${row}`),
                row === 'bp' && !value?.isStale && age,
                row === 'temp' && t('vitals.units.temp'),
              )}
            </AppText>
            <AppText
              variant={isTablet ? 'display' : 'number'}
              isDense
              style={[styles.number, { color }]}
            >
              {value?.text ?? '–'}
            </AppText>
            {value?.isStale && (
              <AppText variant="caption" color="staleOnDark" maxFontSizeMultiplier={1}>
                {age}
              </AppText>
            )}
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { marginTop: -3 },
});
