import { t } from '../../translations';

import {
  type ColumnCells,
  formatCell,
  formatVitalValue,
  getRowKinds,
  getTargetDeviation,
  joinRowTexts,
  type VitalRow,
} from './cells';
import type { Targets, VitalReading } from './types';

/** An artifact shows the monitor's value, which the grid strikes through. */
function formatShownValue(cell: VitalReading | undefined): string {
  return cell?.isArtifact && cell.monitor
    ? formatVitalValue(cell.kind, cell.monitor.value)
    : formatCell(cell);
}

/** Returns the text and marks of one row in one column. */
export function describeRowCell(
  row: VitalRow,
  columnCells: ColumnCells,
  targets: Targets | undefined,
) {
  const cells = getRowKinds(row).map(kind => columnCells[kind]);
  const deviations = cells.map(cell => getTargetDeviation(cell, targets));
  const isLow = deviations.some(deviation => deviation.isLow);
  const isHigh = deviations.some(deviation => deviation.isHigh);
  const isArtifact = cells.some(cell => cell?.isArtifact);
  const isManual = cells.some(cell => cell?.source === 'manual');
  const isDefault = cells.some(cell => cell?.source === 'default');
  const valueText = joinRowTexts(cells.map(formatShownValue));

  const spokenParts = [
    valueText || t('vitals.empty'),
    isManual && t(isArtifact ? 'vitals.artifact' : 'vitals.spoken.manual'),
    isDefault && t('vitals.spoken.default'),
    isLow && t('vitals.spoken.low'),
    isHigh && t('vitals.spoken.high'),
  ];
  return {
    text: `${isDefault ? `[${valueText}]` : valueText}${isLow ? '↓' : ''}${isHigh ? '↑' : ''}`,
    spokenText: spokenParts.filter(Boolean).join(', '),
    isManual,
    isDefault,
    isArtifact,
    isOutsideTarget: isLow || isHigh,
  };
}
