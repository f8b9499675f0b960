import { t } from '../../translations';
import { joinDetails } from '../text';
import { formatTime } from '../time';

import { enterCell, formatCell } from './cells';
import { formatDose } from './doseText';
import { describeEventDetails } from './eventText';
import { describeFields, type DescriptionContext } from './fieldText';
import { getScoreTotal } from './recoveryScores';
import type { ChartEdit } from './types';

/** Says what an operation does. */
export function describeOperation(operation: ChartEdit, context: DescriptionContext): string {
  const { timezone } = context;
  switch (operation.type) {
    case 'updateFields':
      return describeFields(operation.fields, context);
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
      const { route = 'iv', isConfirmed = true } = operation.entry;
      return joinDetails(
        `${drug} ${formatDose({ amount, amountPerKg, unit })}`,
        t(`drugs.routes.${route}`),
        start && formatTime(start, timezone),
        end && t('drugs.untilTime', { time: formatTime(end, timezone) }),
        !isConfirmed && t('send.history.unconfirmedDose'),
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
