import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import {
  type ColumnCells,
  formatCell,
  getRowKinds,
  type VitalRow,
} from '../../../domain/chart/cells';
import type { ChartEdit } from '../../../domain/chart/types';
import { formatTime, toIsoString, toMilliseconds } from '../../../domain/time';
import { usePlatform } from '../../../hooks/useRuntime';
import { getCurrentTime } from '../../../network/serverClock';
import { useChartContext } from '../chartContext';
import { VitalKeypadSheet } from '../fields/VitalKeypadSheet';

import { CellDetails } from './CellDetails';

export function CellSheet({ row, columnTime }: { row: VitalRow; columnTime: number }) {
  const { t } = useTranslation();
  const { triggerHaptic } = usePlatform();
  const { chart, timezone, isReadOnly, editChart, closeSheet } = useChartContext();
  const kinds = getRowKinds(row);
  const column = toIsoString(columnTime);
  const title = t('vitals.sheetTitle', {
    name: t(`vitals.rows.${row}`),
    time: formatTime(columnTime, timezone),
  });
  const cells: ColumnCells = useMemo(
    () =>
      Object.fromEntries(
        chart.vitalReadings
          .filter(cell => toMilliseconds(cell.column) === columnTime)
          .map(cell => [cell.kind, cell]),
      ),
    [chart.vitalReadings, columnTime],
  );

  const clearEdits = kinds.flatMap((kind): ChartEdit[] => {
    const source = cells[kind]?.source;
    return source && source !== 'monitor'
      ? [{ type: 'deleteVitalReading', cell: { column, kind, source } }]
      : [];
  });

  function saveEdits(edits: ChartEdit[]) {
    editChart(...edits);
    triggerHaptic('success');
    closeSheet();
  }

  function markArtifact() {
    saveEdits(
      kinds.map(kind => ({ type: 'setVitalReading', cell: { column, kind, isArtifact: true } })),
    );
  }

  const details = (
    <CellDetails
      row={row}
      columnTime={columnTime}
      storedCells={cells}
      onMarkArtifact={markArtifact}
    />
  );
  if (isReadOnly) {
    return (
      <Sheet title={title} onClose={closeSheet}>
        {details}
      </Sheet>
    );
  }
  return (
    <VitalKeypadSheet
      title={title}
      row={row}
      canEnterFlags
      getPlaceholder={kind => (cells[kind]?.source === 'manual' ? formatCell(cells[kind]) : '')}
      secondaryAction={
        clearEdits.length > 0 && (
          <Button
            label={t(cells[kinds[0]]?.monitor ? 'vitals.useMonitor' : 'common.clear')}
            variant="outline"
            onPress={() => saveEdits(clearEdits)}
          />
        )
      }
      onSave={values =>
        saveEdits(values.map(value => ({ type: 'setVitalReading', cell: { column, ...value } })))
      }
      onClose={closeSheet}
    >
      {columnTime > getCurrentTime() && <Banner title={t('vitals.futureColumn')} />}
      {details}
    </VitalKeypadSheet>
  );
}
