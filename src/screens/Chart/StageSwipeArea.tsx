import type { ViewProps } from 'react-native';

import { SwipeArea } from '../../components/common/SwipeArea';
import { STAGES } from '../../domain/chart/stages';
import type { ChartStage } from '../../domain/chart/types';

import { useChartContext } from './chartContext';

/** An area where a sideways swipe changes the stage. The grid is outside it, so the grid only scrolls. */
export function StageSwipeArea({ stage, ...viewProps }: ViewProps & { stage: ChartStage }) {
  const { showStage } = useChartContext();
  return (
    <SwipeArea
      onSwipe={step => showStage(STAGES[STAGES.indexOf(stage) + step] ?? stage)}
      {...viewProps}
    />
  );
}
