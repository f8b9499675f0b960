import { t } from '../../translations';
import { joinDetails } from '../text';
import { formatTime } from '../time';
import { enterCell, formatCell } from './cells';
import { formatDose } from './doseText';
import { describeEventDetails, getScoreTotal } from './eventText';
import type { ChartEdit, ChartFields } from './types';

const TIME_FIELDS = new Set([
  'anesStart',
  'anesEnd',
  'proposedAnesEnd',
  'lastSolidsAt',
  'lastLiquidsAt',
  'dischargedAt',
]);

function formatFieldValue(name: keyof ChartFields, value: unknown, timezone: string): string {
  if (value === null || value === '') {
    return t('chart.history.cleared');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'common.yes' : 'common.no');
  }
  if (typeof value === 'object') {
    return t('chart.history.changed');
  }
  return TIME_FIELDS.has(name) ? formatTime(String(value), timezone) : String(value);
}

function describeFields(fields: ChartFields, timezone: string): string {
  const names = (Object.keys(fields) as (keyof ChartFields)[]).filter(name => name !== 'stage');
  return names
    .map(name => `${t(`chart.fields.${name}`)}: ${formatFieldValue(name, fields[name], timezone)}`)
    .join('; ');
}

/** Says in one line what an operation does. */
export function describeOperation(operation: ChartEdit, timezone: string): string {
  switch (operation.type) {
    case 'updateFields':
      return describeFields(operation.fields, timezone);
    case 'shiftTimes':
      return t('chart.history.shiftTimes', { time: formatTime(operation.anesStart, timezone) });
    case 'setVitalReading':
    case 'deleteVitalReading': {
      const { cell } = operation;
      const isCleared = operation.type === 'deleteVitalReading';
      const text = isCleared
        ? t('chart.history.cleared')
        : formatCell(enterCell(undefined, cell)) || t('vitals.artifact');
      return joinDetails(
        `${t(`vitals.names.${cell.kind}`)}: ${text}`,
        formatTime(cell.column, timezone),
      );
    }
    case 'upsertDrugEntry': {
      const { drug, amount = null, amountPerKg = null, unit, start, end } = operation.entry;
      return joinDetails(
        `${drug} ${formatDose({ amount, amountPerKg, unit })}`,
        start && formatTime(start, timezone),
        end && t('drugs.untilTime', { time: formatTime(end, timezone) }),
      );
    }
    case 'upsertEvent': {
      const event = operation.entry;
      return joinDetails(
        t(`events.kinds.${event.kind}`),
        describeEventDetails(event),
        formatTime(event.occurredAt, timezone),
      );
    }
    case 'upsertRecoveryScore':
      return joinDetails(
        t('chart.history.score', { total: getScoreTotal(operation.entry) }),
        formatTime(operation.entry.scoredAt, timezone),
      );
    default:
      return t(`chart.history.${operation.type}`);
  }
}
