import { t } from '../translations';

import { VITAL_KINDS } from './chart/cells';
import { getLiveValue } from './chart/latestVitals';
import type { MonitorSummaries } from './chart/types';
import { joinDetails } from './text';
import { formatTime, MINUTE_MS, toMilliseconds } from './time';
import type { ScheduledCase } from './types';

const CARD_ROWS = ['hr', 'bp', 'spo2', 'etco2'] as const;
const STALE_AFTER_MS = MINUTE_MS;

/** What the lock-screen card shows. Anyone nearby can read it, so it has no patient identity. */
export interface CaseCardState {
  chartId: string;
  title: string;
  /** The start of anesthesia by the device's clock, from which the system counts elapsed time. */
  startedAt: number;
  vitals: { row: (typeof CARD_ROWS)[number]; label: string; value: string }[];
  /** When the vitals were measured. */
  caption: string;
  /** The time, by the device's clock, after which a card that got no update shows `staleHint`. */
  staleAt: number;
  staleHint: string;
}

export function buildCaseCard(
  { id: chartId, chart, office: { timezone } }: ScheduledCase,
  latest: MonitorSummaries,
  now: number,
  clockOffsetMs: number,
): CaseCardState {
  const measuredAt = Math.max(
    ...VITAL_KINDS.map(kind => toMilliseconds(latest[kind]?.measuredAt ?? 0)),
  );
  // A value that had stopped arriving before `measuredAt` must not appear under that time.
  const liveValues = CARD_ROWS.flatMap(row => {
    const value = getLiveValue(latest, row, measuredAt);
    return value && !value.isStale ? [{ row, ...value }] : [];
  });
  const hasVitals = liveValues.length > 0;
  const staleAt = (hasVitals ? measuredAt : now) + STALE_AFTER_MS;
  const cuffValue = liveValues.find(({ row }) => row === 'bp');
  const measurementText = joinDetails(
    t(now > staleAt ? 'caseCard.noReadingsSince' : 'caseCard.measured', {
      time: formatTime(measuredAt, timezone),
    }),
    cuffValue && t('caseCard.cuffMeasured', { time: formatTime(cuffValue.measuredAt, timezone) }),
  );

  return {
    chartId,
    title: t('caseCard.title'),
    startedAt: toMilliseconds(chart?.anesStart ?? now) - clockOffsetMs,
    vitals: liveValues.map(({ row, text }) => ({
      row,
      label: t(`vitals.rows.${row}`),
      value: text,
    })),
    caption: hasVitals ? measurementText : t('caseCard.noReadings'),
    staleAt: staleAt - clockOffsetMs,
    staleHint: t('caseCard.staleHint'),
  };
}
