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
import type { VitalKind } from '../../../domain/chart/types';
import { colors, vitalColors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import type { VitalSetName } from './fieldNames';
import { VitalKeypadSheet } from './VitalKeypadSheet';

/** One set of vital signs, each entered on the keypad. */
export function VitalTiles({ name }: { name: VitalSetName }) {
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
