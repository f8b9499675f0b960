import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow, RowList } from '../../../components/common/ListRow';
import {
  type ColumnCells,
  formatCell,
  formatVitalValue,
  getRowKinds,
  joinRowTexts,
  type VitalRow,
} from '../../../domain/chart/cells';
import { joinDetails } from '../../../domain/text';
import { formatTime } from '../../../domain/time';
import { useLiveCells } from '../../../hooks/useLiveVitals';
import { useChartContext } from '../chartContext';

interface CellDetailsProps {
  row: VitalRow;
  columnTime: number;
  storedCells: ColumnCells;
  onMarkArtifact: () => void;
}

/** The source of a cell's value. It subscribes to the stream itself, so a reading does not re-render the keypad. */
export function CellDetails({ row, columnTime, storedCells, onMarkArtifact }: CellDetailsProps) {
  const { t } = useTranslation();
  const { chart, timezone, isReadOnly } = useChartContext();
  const liveCells = useLiveCells(chart.id, chart.monitorRevision, columnTime, storedCells);
  const cells = getRowKinds(row).map(kind => liveCells[kind]);
  const enteredCell = cells.find(cell => cell && cell.source !== 'monitor');
  const monitor = cells.find(cell => cell?.monitor)?.monitor;

  const formatMonitor = (property: 'value' | 'lowest' | 'highest') =>
    joinRowTexts(
      cells.map(cell => (cell?.monitor ? formatVitalValue(cell.kind, cell.monitor[property]) : '')),
    );
  const range = { lowest: formatMonitor('lowest'), highest: formatMonitor('highest') };

  if (!enteredCell && !monitor) {
    return isReadOnly && <ListRow title={t('vitals.nothingCharted')} titleColor="muted" />;
  }
  return (
    <Card isOutlined isList>
      <RowList>
        {enteredCell && (
          <ListRow
            title={t(`vitals.sources.${enteredCell.isArtifact ? 'artifact' : enteredCell.source}`)}
            value={joinRowTexts(cells.map(formatCell))}
          />
        )}
        {monitor && (
          <ListRow
            title={joinDetails(
              `${t('vitals.sources.monitor')} ${formatMonitor('value')}`,
              formatTime(monitor.measuredAt, timezone),
            )}
            subtitle={range.lowest === range.highest ? undefined : t('vitals.range', range)}
            trailing={
              !isReadOnly &&
              !enteredCell && (
                <Button
                  label={t('vitals.artifactAction')}
                  accessibilityLabel={t('vitals.markArtifact')}
                  variant="warningTinted"
                  isCompact
                  onPress={onMarkArtifact}
                />
              )
            }
          />
        )}
      </RowList>
    </Card>
  );
}
