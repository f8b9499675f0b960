import { GeneralStage } from './general/GeneralStage';
import { IntraopStage } from './intraop/IntraopStage';
import type { Chart, ChartStage } from '../../domain/chart/types';

export function getInitialStage(chart: Chart): ChartStage {
  return chart.anesStart === null ? 'general' : 'intraop';
}

export function StageContent({ stage }: { stage: ChartStage }) {
  return stage === 'general' ? <GeneralStage /> : <IntraopStage />;
}
