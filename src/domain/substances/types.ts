import type { DateRange } from '../dateRange';
import type { Schemas } from '../types';

export type ControlledDrug = Schemas['ControlledDrug'];
export type GivenAmount = Schemas['GivenAmount'];
export type SubstanceCase = Schemas['SubstanceCase'];
export type SubstanceLine = Schemas['SubstanceLine'];
export type SubstanceProblem = SubstanceLine['problems'][number];
export type SubstanceRevision = Schemas['SubstanceRevisionResponse'];
export type SubstanceEntry = Omit<SubstanceRevision, 'version' | 'recordedByName' | 'recordedAt'>;
export type SubstanceLogFilter = DateRange & { providerId?: string };

export const AMOUNT_NAMES = ['drawn', 'wasted', 'returned'] as const;

export type AmountName = (typeof AMOUNT_NAMES)[number];

/** What was typed for one drug of one case, until the server has it. */
export interface SubstanceDraft
  extends Omit<SubstanceEntry, AmountName>, Record<AmountName, string> {
  chartId: string;
  drug: ControlledDrug;
  /** The version of the entry when typing began, or 0 if there was none. */
  version: number;
  /** True once Save was pressed, so the draft may be sent in the background. */
  isSubmitted: boolean;
}
