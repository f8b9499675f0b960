import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { QueryView } from '../../../components/common/QueryView';
import { KitStateCard } from '../../../components/kit/KitStateCard';
import { formatTime, toMilliseconds } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useChartContext } from '../chartContext';

import { CaptionedAction } from './CaptionedAction';
import { KitFailureBanner } from './KitFailureBanner';
import { KitPanel } from './KitPanel';
import { KitPlaceholder } from './KitPlaceholder';
import { TrendPicker } from './TrendPicker';
import { useKitConnection } from './useKitConnection';
import { useKitStart } from './useKitStart';
import { useKitTrend } from './useKitTrend';

export interface ConnectPanelProps {
  kit: Kit;
  pickedStart: number | null;
  onPickStart: (time: number) => void;
  children: ReactNode;
}

export function ConnectPanel({ kit, pickedStart, onPickStart, children }: ConnectPanelProps) {
  const { t } = useTranslation();
  const { chart, scheduledCase, timezone, closeSheet } = useChartContext();
  const { connectKit, hasPreviousChart } = useKitConnection(kit);
  const { start, needsBoundary, isLoading } = useKitStart(kit, pickedStart);
  const { range, trendQuery } = useKitTrend(
    kit.id,
    {
      start: toMilliseconds(chart.anesStart ?? start),
      end: Infinity,
    },
    needsBoundary,
  );
  const patient = scheduledCase.patient.name;

  function connectAndClose() {
    connectKit(start);
    closeSheet();
  }

  return (
    <KitPanel
      title={t('kits.panel.connectTitle', { kit: kit.name })}
      footer={
        <CaptionedAction
          caption={t('kits.readingsFrom', { time: formatTime(start, timezone), patient })}
        >
          <Button label={t('kits.connect')} isLoading={isLoading} onPress={connectAndClose} />
        </CaptionedAction>
      }
    >
      <AppText>
        {t(needsBoundary ? 'kits.trend.noGap' : 'kits.panel.checkPatient', { patient })}
      </AppText>
      {needsBoundary && (
        <QueryView query={trendQuery} skeleton={<KitPlaceholder query={trendQuery} />}>
          {trend => (
            <TrendPicker
              trend={trend}
              range={range}
              selection={{ start, end: Infinity }}
              edge="start"
              precedingSessions={trend.sessions}
              onChange={onPickStart}
            />
          )}
        </QueryView>
      )}
      <KitFailureBanner kit={kit} />
      {hasPreviousChart && <Banner tone="info" title={t('kits.panel.releasesPrevious')} />}
      <KitStateCard kit={kit} />
      {children}
    </KitPanel>
  );
}
