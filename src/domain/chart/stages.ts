import type { Chart, ChartStage } from './types';

export const STAGES: ChartStage[] = ['general', 'preop', 'intraop', 'postop'];

export function getInitialStage({ anesStart, anesEnd, state }: Chart): ChartStage {
  if (anesStart === null) {
    return 'general';
  }
  return anesEnd !== null && state === 'draft' ? 'postop' : 'intraop';
}

export function isStageComplete(stage: ChartStage, chart: Chart): boolean {
  switch (stage) {
    case 'general':
      return chart.anesthesiaType !== null && chart.providerIds.length > 0;
    case 'preop':
      return ![
        chart.asaClass,
        chart.allergies,
        chart.weightKg,
        chart.lastSolidsAt,
        chart.lastLiquidsAt,
      ].includes(null);
    case 'intraop':
      return chart.anesEnd !== null;
    case 'postop':
      return chart.recoveryScores.length > 0 && chart.dischargedAt !== null;
  }
}
