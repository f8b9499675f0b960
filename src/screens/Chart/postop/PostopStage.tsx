import { useTranslation } from 'react-i18next';

import { BillingCard } from '../../../components/billing/BillingCard';
import { Card } from '../../../components/common/Card';
import { buildOptions } from '../../../components/common/options';
import { isThroatPackIn } from '../../../domain/chart/events';
import { useChartContext } from '../chartContext';
import { ThroatPackButton } from '../events/ThroatPackButton';
import { ChartChoiceField } from '../fields/ChartChoiceField';
import { ChartTextField } from '../fields/ChartTextField';
import { CopyMonitorButton } from '../fields/CopyMonitorButton';
import { VitalTiles } from '../fields/VitalTiles';
import { FormStage } from '../FormStage';
import { SectionAnchor } from '../SectionAnchor';

import { DischargeCard } from './DischargeCard';
import { RecoveryScoresCard } from './RecoveryScoresCard';
import { SubstancesCard } from './SubstancesCard';

const PAIN_OPTIONS = buildOptions(Array.from({ length: 11 }, (_, score) => score));

export function PostopStage() {
  const { t } = useTranslation();
  const { chart, scheduledCase, isReadOnly } = useChartContext();
  return (
    <FormStage stage="postop">
      {!isReadOnly && isThroatPackIn(chart.events) && (
        <Card title={t('events.throatPackStillIn')}>
          <ThroatPackButton />
        </Card>
      )}
      {chart.anesEnd !== null && <BillingCard scheduledCase={scheduledCase} />}
      <SectionAnchor name="recoveryScores">
        <RecoveryScoresCard />
      </SectionAnchor>
      <Card title={t('postop.recovery')}>
        <VitalTiles name="recoveryVitals" />
        <CopyMonitorButton name="recoveryVitals" />
        <ChartChoiceField name="painScore" options={PAIN_OPTIONS} />
        <ChartChoiceField
          name="ponv"
          options={buildOptions([false, true], hasPonv => t(hasPonv ? 'common.yes' : 'common.no'))}
          isJustified
        />
        <ChartTextField name="complications" multiline />
      </Card>
      <SectionAnchor name="discharge">
        <DischargeCard />
      </SectionAnchor>
      <SubstancesCard />
    </FormStage>
  );
}
