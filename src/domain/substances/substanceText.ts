import { t } from '../../translations';
import { formatConcentration } from '../chart/doseText';
import { formatDate, getLocalDate } from '../dates';
import { formatNumber } from '../numbers';
import { joinDetails } from '../text';
import { formatTime } from '../time';

import { AMOUNT_NAMES, type ControlledDrug, type SubstanceRevision } from './types';

export function formatAmount(amount: number | null | undefined, unit: string): string {
  return typeof amount === 'number' ? `${formatNumber(amount)} ${unit}` : '—';
}

/** "Schedule II · 50 mcg/mL" */
export function describeControlledDrug(drug: ControlledDrug): string {
  return joinDetails(
    t('substances.schedule', { schedule: drug.schedule }),
    formatConcentration(drug.concentrationMgPerMl, drug.unit),
  );
}

export function describeDifference(difference: number, unit: string): string {
  const amount = formatAmount(Math.abs(difference), unit);
  return t(difference > 0 ? 'substances.unaccounted' : 'substances.overdrawn', { amount });
}

export function describeRevision(revision: SubstanceRevision, unit: string): string {
  return joinDetails(
    ...AMOUNT_NAMES.map(
      name => `${t(`substances.amounts.${name}`)} ${formatAmount(revision[name], unit)}`,
    ),
    revision.witnessName && t('substances.witnessedBy', { name: revision.witnessName }),
    revision.note,
  );
}

/** "Dr. Ana Reyes · Jan 12, 10:32 AM" */
export function describeAuthorship(
  { recordedByName, recordedAt }: SubstanceRevision,
  timezone: string,
): string {
  const dateText = formatDate(getLocalDate(recordedAt, timezone), 'monthAndDay');
  return joinDetails(recordedByName, `${dateText}, ${formatTime(recordedAt, timezone)}`);
}
