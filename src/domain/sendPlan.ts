import type { ScheduledCase, Schemas } from './types';

export type ChartReview = Schemas['ChartReview'];
export type Finding = Schemas['ReviewFinding'];

/** Identifies what an acknowledgment covers, so that it lapses on a new version or a new warning. */
export function getAcknowledgmentKey({ version, warnings }: ChartReview): string {
  return [version, ...warnings.map(warning => warning.code)].join();
}

/** What the provider chose for one case on Send All Charts. Nothing is saved before sending. */
export interface CaseChoices {
  cancelReason?: string;
  acknowledgmentKey?: string;
}

type CaseReadiness =
  'sent' | 'cancelled' | 'notCharted' | 'unsynced' | 'blocked' | 'unacknowledged' | 'ready';

export interface CasePlan {
  scheduledCase: ScheduledCase;
  review: ChartReview | null;
  hasGivenDrug: boolean;
  readiness: CaseReadiness;
  /** The cancellation that sending will save. */
  unsavedCancelReason: string | undefined;
}

export function planCase(
  caseReview: Schemas['CaseReview'],
  choices: CaseChoices,
  hasUnsyncedEdits: boolean,
): CasePlan {
  const { status, chart } = caseReview.scheduledCase;
  const isFinal = status === 'cancelled' || chart?.state === 'sent';
  return {
    ...caseReview,
    readiness: getReadiness(caseReview, choices, hasUnsyncedEdits),
    unsavedCancelReason: isFinal ? undefined : choices.cancelReason,
  };
}

function getReadiness(
  { scheduledCase, review, hasGivenDrug }: Schemas['CaseReview'],
  { cancelReason, acknowledgmentKey }: CaseChoices,
  hasUnsyncedEdits: boolean,
): CaseReadiness {
  if (scheduledCase.chart?.state === 'sent') {
    return 'sent';
  }
  if (hasUnsyncedEdits) {
    return 'unsynced';
  }
  if ((scheduledCase.status === 'cancelled' || cancelReason) && !hasGivenDrug) {
    return 'cancelled';
  }
  if (!review) {
    return 'notCharted';
  }
  if (review.blockers.length > 0) {
    return 'blocked';
  }
  const isAcknowledged = acknowledgmentKey === getAcknowledgmentKey(review);
  return review.warnings.length === 0 || isAcknowledged ? 'ready' : 'unacknowledged';
}

/** What became of one case on Send All Charts. */
export interface CaseResult {
  isSent?: boolean;
  cancelError?: unknown;
  sendError?: unknown;
}
