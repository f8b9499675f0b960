import type { ReactNode } from 'react';

import { NextStepButton } from './NextStepButton';
import { StageSwipeArea } from './StageSwipeArea';
import { layoutStyles } from '../../components/common/Layout';
import { ScreenContent, ScreenFooter } from '../../components/common/Screen';
import type { ChartStage } from '../../domain/chart/types';

/** The layout of a stage that is a column of cards. */
export function FormStage({ stage, children }: { stage: ChartStage; children: ReactNode }) {
  return (
    <>
      <StageSwipeArea stage={stage} style={layoutStyles.fill}>
        <ScreenContent>{children}</ScreenContent>
      </StageSwipeArea>
      <ScreenFooter>
        <NextStepButton />
      </ScreenFooter>
    </>
  );
}
