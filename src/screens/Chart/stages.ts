import type { Chart, ChartStage } from '../../domain/chart/types';

export const STAGES: ChartStage[] = ['general', 'intraop'];

export function isStageComplete(stage: ChartStage, chart: Chart): boolean {
  return (stage === 'general' ? chart.anesStart : chart.anesEnd) !== null;
}
