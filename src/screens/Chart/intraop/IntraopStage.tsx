import Flag from 'lucide-react-native/icons/flag';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { layoutStyles, Row, Stack } from '../../../components/common/Layout';
import { ScreenContent, ScreenFooter } from '../../../components/common/Screen';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';
import { RepeatDoseTiles } from '../drugs/RepeatDoseTiles';
import { EventList } from '../events/EventList';
import { ThroatPackButton } from '../events/ThroatPackButton';
import { VitalsGrid } from '../grid/VitalsGrid';
import { NextStepButton } from '../NextStepButton';
import { StageSwipeArea } from '../StageSwipeArea';

import { GridFooter } from './GridFooter';

export function IntraopStage() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { chart, isReadOnly } = useChartContext();
  const grid = <VitalsGrid footer={<GridFooter />} />;

  if (!isTablet) {
    return (
      <>
        {grid}
        <IntraopActions />
      </>
    );
  }
  return (
    <Row fill gap="none" align="stretch">
      {grid}
      <Stack style={styles.panel}>
        <StageSwipeArea stage="intraop" style={layoutStyles.fill}>
          <ScreenContent>
            {!isReadOnly && <RepeatDoseTiles />}
            <ThroatPackButton />
            <EventList title={t('events.title')} />
            {chart.events.length === 0 && (
              <EmptyState
                icon={Flag}
                title={t(isReadOnly ? 'events.none' : 'events.emptyTitle')}
                message={isReadOnly ? undefined : t('events.emptyMessage')}
              />
            )}
          </ScreenContent>
        </StageSwipeArea>
        <IntraopActions isStacked />
      </Stack>
    </Row>
  );
}

function IntraopActions({ isStacked }: { isStacked?: boolean }) {
  const { t } = useTranslation();
  const { isReadOnly, openSheet } = useChartContext();
  const nextStepButton = (
    <NextStepButton variant="outline" hasShortLabel fill style={styles.action} />
  );

  return (
    <ScreenFooter>
      {!isReadOnly && (
        <Row align="stretch">
          <Button
            label={t('drugs.action')}
            icon={Syringe}
            fill
            onPress={() => openSheet({ name: 'drugPicker' })}
            style={styles.action}
          />
          <Button
            label={t('events.action')}
            icon={Flag}
            variant="tinted"
            fill
            onPress={() => openSheet({ name: 'eventPicker' })}
            style={styles.action}
          />
          {!isStacked && nextStepButton}
        </Row>
      )}
      {(isStacked || isReadOnly) && nextStepButton}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  panel: { width: 320, borderLeftWidth: 1, borderLeftColor: colors.border },
  action: { paddingHorizontal: spacing.sm },
});
