import { createContext } from 'react';

import type { CaseChart } from '../../components/case/CaseChartLoader';
import type { VitalRow } from '../../domain/chart/cells';
import type { ChartEdit, ChartFields, ChartStage } from '../../domain/chart/types';
import { useRequiredContext } from '../../hooks/useRequiredContext';

/** The sheets that several parts of the chart open. One is open at a time. */
export type ChartSheet =
  | {
      name:
        | 'menu'
        | 'start'
        | 'end'
        | 'weight'
        | 'kit'
        | 'drugPicker'
        | 'eventPicker'
        | 'rejectedChanges';
    }
  | { name: 'cell'; row: VitalRow; columnTime: number }
  | { name: 'event'; eventId: string; isNew?: boolean }
  | { name: 'drug'; drugName: string };

/** The cards that a link can scroll to. */
export type ChartSection =
  'case' | 'fasting' | 'physicalStatus' | 'plan' | 'recoveryScores' | 'discharge';

export interface ChartContextValue extends CaseChart {
  timezone: string;
  isReadOnly: boolean;
  linkedSection: ChartSection | undefined;
  editChart: (...edits: ChartEdit[]) => void;
  updateFields: (fields: ChartFields) => void;
  showStage: (stage: ChartStage) => void;
  openSheet: (sheet: ChartSheet) => void;
  closeSheet: () => void;
}

export const ChartContext = createContext<ChartContextValue | null>(null);

export function useChartContext(): ChartContextValue {
  return useRequiredContext(ChartContext, 'ChartContext');
}
