import { type ReactNode, useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { layoutStyles } from '../../components/common/Layout';
import { ScreenContent, ScreenFooter } from '../../components/common/Screen';
import type { ChartStage } from '../../domain/chart/types';
import { spacing } from '../../styles/metrics';

import { NextStepButton } from './NextStepButton';
import { ScrollToOffsetContext } from './SectionAnchor';
import { StageSwipeArea } from './StageSwipeArea';

/** The layout of a stage that is a column of cards. */
export function FormStage({ stage, children }: { stage: ChartStage; children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToOffset = useCallback(
    (offset: number) => scrollRef.current?.scrollTo({ y: offset - spacing.lg, animated: false }),
    [],
  );

  return (
    <>
      <StageSwipeArea stage={stage} style={layoutStyles.fill}>
        <ScreenContent scrollRef={scrollRef}>
          <ScrollToOffsetContext value={scrollToOffset}>{children}</ScrollToOffsetContext>
        </ScreenContent>
      </StageSwipeArea>
      <ScreenFooter>
        <NextStepButton />
      </ScreenFooter>
    </>
  );
}
