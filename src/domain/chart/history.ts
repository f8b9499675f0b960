import { t } from '../../translations';
import { groupBy } from '../collections';
import { joinDetails } from '../text';
import { formatTime, toMilliseconds } from '../time';
import type { Schemas } from '../types';

import { formatVitalValue } from './cells';
import type { DescriptionContext } from './fieldText';
import { describeOperation } from './operationText';
import type { Chart, Operation } from './types';

export interface HistoryItem extends Omit<
  Schemas['HistoryItem'],
  'operation' | 'replacedOperation'
> {
  operation: Operation | null;
  replacedOperation: Operation | null;
}

/** The server returns each operation as it was posted and validated, which OpenAPI cannot express. */
export function parseHistoryItem(item: Schemas['HistoryItem']): HistoryItem {
  return item as HistoryItem;
}

export function describeHistoryItem(
  { operation, replacedOperation }: HistoryItem,
  context: DescriptionContext,
): { summary: string; previousValue?: string } {
  if (!operation) {
    return { summary: t('send.history.unreadable') };
  }
  const summary = describeOperation(operation, context);
  if (!replacedOperation || replacedOperation.type.startsWith('delete')) {
    return { summary };
  }
  const entry = describeOperation(replacedOperation, context);
  if ('entryId' in operation) {
    return { summary: t('send.history.removed', { entry }) };
  }
  return entry === summary
    ? { summary }
    : { summary, previousValue: t('send.history.previous', { entry }) };
}

/** Returns the monitor's value in the cell that `operation` corrected. */
export function describeMonitorValue(
  operation: Operation | null,
  chart: Chart,
): string | undefined {
  if (operation?.type !== 'setVitalReading') {
    return undefined;
  }
  const { kind, column } = operation.cell;
  const monitor = chart.vitalReadings.find(
    cell => cell.kind === kind && toMilliseconds(cell.column) === toMilliseconds(column),
  )?.monitor;
  return monitor
    ? t('send.history.monitorValue', { value: formatVitalValue(kind, monitor.value) })
    : undefined;
}

function describeMonitorCell({ kind, monitor }: Schemas['MonitorCell']): string {
  const [value, lowest, highest] = [monitor.value, monitor.lowest, monitor.highest].map(item =>
    formatVitalValue(kind, item),
  );
  const range = lowest === highest ? '' : ` (${lowest}–${highest})`;
  return `${t(`vitals.names.${kind}`)} ${value}${range}`;
}

/** Returns one line for each column. */
export function describeMonitorColumns(
  cells: readonly Schemas['MonitorCell'][],
): { column: string; description: string }[] {
  return [...groupBy(cells, cell => cell.column)].map(([column, columnCells]) => ({
    column,
    description: joinDetails(...columnCells.map(describeMonitorCell)),
  }));
}

export function describeMonitorCells(
  cells: readonly Schemas['MonitorCell'][],
  timezone: string,
): string {
  return describeMonitorColumns(cells)
    .map(({ column, description }) => `${formatTime(column, timezone)}: ${description}`)
    .join('\n');
}

export function hasLateEntries({ edits, readings }: Schemas['LateEntries']): boolean {
  return edits.length + readings.length > 0;
}

/** Describes each late operation as an addendum will record it. */
export function describeLateEdits(
  { edits }: Schemas['LateEntries'],
  context: DescriptionContext,
): Schemas['LateEdit'][] {
  return edits.map(parseHistoryItem).map(item => {
    const { summary, previousValue } = describeHistoryItem(item, context);
    const author = t('send.addenda.enteredBy', {
      name: context.getStaffNames(item.authorId) || item.deviceName,
    });
    return { operationId: item.id, description: joinDetails(summary, previousValue, author) };
  });
}
