import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Touchable } from '../../../components/common/Touchable';
import type { KindContent } from '../../../domain/chart/cellInput';
import {
  formatVitalValue,
  getRowKinds,
  joinRowTexts,
  VITAL_ROWS,
  type VitalRow,
} from '../../../domain/chart/cells';
import { getLiveValue } from '../../../domain/chart/latestVitals';
import type { VitalKind } from '../../../domain/chart/types';
import { SECOND_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLatestVitals } from '../../../hooks/useLiveVitals';
import { colors, vitalColors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import { VitalKeypadSheet } from './VitalKeypadSheet';

interface VitalSetProps {
  name: 'baseline' | 'recoveryVitals';
}

/** One set of vital signs, each entered on the keypad. */
export function VitalTiles({ name }: VitalSetProps) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const [openRow, setOpenRow] = useState<VitalRow | null>(null);

  function formatKind(kind: VitalKind): string {
    const value = chart[name][kind] ?? null;
    return value === null ? '' : formatVitalValue(kind, value);
  }

  const formatRow = (row: VitalRow) => joinRowTexts(getRowKinds(row).map(formatKind));

  function saveValues(values: KindContent[]) {
    updateFields({
      [name]: Object.fromEntries(values.map(({ kind, value = null }) => [kind, value])),
    });
    setOpenRow(null);
  }

  return (
    <Row wrap>
      {VITAL_ROWS.map(row => (
        <Touchable
          key={row}
          disabled={isReadOnly}
          onPress={() => setOpenRow(row)}
          style={styles.tile}
        >
          <AppText
            variant="caption"
            weight="bold"
            isDense
            style={{ color: vitalColors[row].onLight }}
          >
            {t(`vitals.rows.${row}`)}
          </AppText>
          <AppText variant="heading" color={formatRow(row) ? 'text' : 'muted'} isDense>
            {formatRow(row) || '–'}
          </AppText>
        </Touchable>
      ))}
      {openRow && (
        <VitalKeypadSheet
          title={`${t(`chart.fields.${name}`)}: ${t(`vitals.rows.${openRow}`)}`}
          row={openRow}
          getPlaceholder={formatKind}
          secondaryAction={
            !!formatRow(openRow) && (
              <Button
                label={t('common.clear')}
                variant="outline"
                onPress={() => saveValues(getRowKinds(openRow).map(kind => ({ kind })))}
              />
            )
          }
          onSave={saveValues}
          onClose={() => setOpenRow(null)}
        />
      )}
    </Row>
  );
}

/** Fills the set from the live values. It is hidden while none is arriving. */
export function CopyMonitorButton({ name }: VitalSetProps) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const latest = useLatestVitals(chart);
  const now = useCurrentTime(5 * SECOND_MS);
  const liveKinds = VITAL_ROWS.filter(
    row => getLiveValue(latest, row, now)?.isStale === false,
  ).flatMap(getRowKinds);

  if (isReadOnly || liveKinds.length === 0) {
    return null;
  }
  const values = Object.fromEntries(liveKinds.map(kind => [kind, latest[kind]?.value ?? null]));
  return (
    <Button
      label={t('vitals.copyMonitor')}
      variant="tinted"
      isCompact
      onPress={() => updateFields({ [name]: values })}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
});
