import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowList } from '../../../components/common/ListRow';
import { buildOptions } from '../../../components/common/options';
import { ConsiderationsLink } from '../../../components/considerations/ConsiderationsLink';
import { getCaseDate } from '../../../domain/cases';
import { formatDate } from '../../../domain/dates';
import { formatTime } from '../../../domain/time';
import { useChartContext } from '../chartContext';
import { ChartChoiceField } from '../fields/ChartChoiceField';
import { ChartTextField } from '../fields/ChartTextField';
import { ChartValueRow } from '../fields/ChartValueRow';
import { FormStage } from '../FormStage';
import { SectionAnchor } from '../SectionAnchor';

import { TeamCard } from './TeamCard';
import { TemplateRow } from './TemplateRow';
import { WeightRow } from './WeightRow';

const ANESTHESIA_TYPES = ['general', 'deepSedation', 'moderateSedation'] as const;

export function GeneralStage() {
  const { t } = useTranslation();
  const { chart, scheduledCase, timezone, openSheet } = useChartContext();
  const { patient, office } = scheduledCase;

  return (
    <FormStage stage="general">
      {chart.anesStart === null && <ConsiderationsLink scheduledCase={scheduledCase} />}
      <Card gap="xs">
        <DetailRow label={t('cases.dateOfBirth')} value={formatDate(patient.dob, 'longDate')} />
        <DetailRow label={t('cases.guardian')} value={patient.guardianName} />
        <DetailRow label={t('cases.office')} value={office.name} />
        <DetailRow
          label={t('chart.dateOfService')}
          value={formatDate(getCaseDate(scheduledCase), 'longDate')}
        />
      </Card>
      <Card isList>
        <RowList>
          <WeightRow />
          <TemplateRow />
          <ChartValueRow
            title={t('chart.fields.anesStart')}
            value={chart.anesStart && formatTime(chart.anesStart, timezone)}
            onPress={() => openSheet({ name: 'start' })}
          />
          <ChartValueRow
            title={t('chart.fields.anesEnd')}
            value={chart.anesEnd && formatTime(chart.anesEnd, timezone)}
            onPress={() => openSheet({ name: 'end' })}
          />
        </RowList>
      </Card>
      <TeamCard />
      <SectionAnchor name="case">
        <Card title={t('chart.case')}>
          <ChartTextField name="procedure" />
          <ChartTextField name="dentist" autoCapitalize="words" />
          <ChartChoiceField
            name="anesthesiaType"
            options={buildOptions(ANESTHESIA_TYPES, type => t(`chart.anesthesiaTypes.${type}`))}
            isJustified
          />
          <ChartTextField name="notes" multiline />
        </Card>
      </SectionAnchor>
    </FormStage>
  );
}
