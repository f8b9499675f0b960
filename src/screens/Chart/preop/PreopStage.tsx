import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { RowList } from '../../../components/common/ListRow';
import { ConsiderationsLink } from '../../../components/considerations/ConsiderationsLink';
import { useOrganization } from '../../../hooks/useOrganization';
import { useChartContext } from '../chartContext';
import { ChartCheckRow } from '../fields/ChartCheckRow';
import { ChartTextField } from '../fields/ChartTextField';
import { CopyMonitorButton } from '../fields/CopyMonitorButton';
import { VitalTiles } from '../fields/VitalTiles';
import { FormStage } from '../FormStage';
import { WeightRow } from '../general/WeightRow';
import { SectionAnchor } from '../SectionAnchor';

import { AllergiesCard } from './AllergiesCard';
import { ChecklistCard } from './ChecklistCard';
import { CopyMedicationsButton } from './CopyMedicationsButton';
import { ExamCard, PhysicalStatusCard } from './ExamCards';
import { FastingCard } from './FastingCard';
import { HeightRow } from './HeightRow';

export function PreopStage() {
  const { t } = useTranslation();
  const { scheduledCase } = useChartContext();
  const isChecklistEnabled = useOrganization().data?.preopChecklistEnabled;

  return (
    <FormStage stage="preop">
      <ConsiderationsLink scheduledCase={scheduledCase} />
      <Card isList>
        <RowList>
          <ChartCheckRow name="historyReviewed" />
          <WeightRow />
          <HeightRow />
        </RowList>
      </Card>
      <AllergiesCard />
      <SectionAnchor name="fasting">
        <FastingCard />
      </SectionAnchor>
      <SectionAnchor name="physicalStatus">
        <PhysicalStatusCard />
      </SectionAnchor>
      <Card title={t('chart.fields.baseline')}>
        <VitalTiles name="baseline" />
        <CopyMonitorButton name="baseline" />
        <ChartTextField name="baselineOmissionReason" />
      </Card>
      <ExamCard />
      <SectionAnchor name="plan">
        <Card title={t('preop.plan')}>
          <ChartTextField name="medications" multiline />
          <CopyMedicationsButton />
          <ChartTextField name="plan" multiline />
          <ChartCheckRow name="consentConfirmed" />
        </Card>
      </SectionAnchor>
      {isChecklistEnabled && <ChecklistCard />}
    </FormStage>
  );
}
