import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { CardPlaceholder } from '../../../components/common/CardPlaceholder';
import { RowList } from '../../../components/common/ListRow';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { Pill } from '../../../components/common/Pill';
import { SubstanceRow } from '../../../components/substances/SubstanceRow';
import { SubstanceSheet } from '../../../components/substances/SubstanceSheet';
import { UnsavedEntriesBanner } from '../../../components/substances/UnsavedEntriesBanner';
import { isSameDrug } from '../../../domain/chart/drugRows';
import { findDraft } from '../../../domain/substances/drafts';
import {
  createEmptyLine,
  isIncomplete,
  listCaseLines,
  listControlledDrugs,
} from '../../../domain/substances/lines';
import { describeControlledDrug } from '../../../domain/substances/substanceText';
import type { ControlledDrug } from '../../../domain/substances/types';
import { useDrugs } from '../../../hooks/useDrugs';
import { useSubstanceDrafts } from '../../../hooks/useSubstanceDrafts';
import { useSubstanceLines } from '../../../hooks/useSubstances';
import { useChartContext } from '../chartContext';
import { useDoseContext } from '../drugs/useDoseContext';

/** The log is its own record, so this card stays editable after the chart is sent. */
export function SubstancesCard() {
  const { t } = useTranslation();
  const { chart, scheduledCase, timezone } = useChartContext();
  const { now } = useDoseContext();
  const linesQuery = useSubstanceLines(chart);
  const drugs = useDrugs().data ?? [];
  const { drafts } = useSubstanceDrafts();
  const [openDrug, setOpenDrug] = useState<ControlledDrug>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const lines = listCaseLines({ chart, storedLines: linesQuery.data, drugs, drafts, now });
  const findLine = ({ name }: ControlledDrug) =>
    lines.find(line => isSameDrug(line.drug.name, name));
  const incompleteCount = lines.filter(isIncomplete).length;
  const activeDrugs = drugs.filter(drug => !drug.isArchived);
  const otherDrugs = listControlledDrugs(activeDrugs).filter(drug => !findLine(drug));

  if (linesQuery.isLoading && !linesQuery.isFetched && !openDrug) {
    return (
      <Card title={t('substances.title')}>
        <CardPlaceholder query={linesQuery} />
      </Card>
    );
  }
  return (
    <Card
      title={t('substances.title')}
      gap="sm"
      accessory={
        incompleteCount > 0 && (
          <Pill tone="warning" label={t('substances.incomplete', { count: incompleteCount })} />
        )
      }
    >
      {linesQuery.data === undefined && linesQuery.isFetched && (
        <Banner title={t('substances.loadFailed')} message={t('substances.loadFailedHint')} />
      )}
      <UnsavedEntriesBanner drafts={drafts.filter(draft => draft.chartId === chart.id)} />
      {lines.length > 0 ? (
        <RowList>
          {lines.map(line => (
            <SubstanceRow
              key={line.drug.name}
              line={line}
              draft={findDraft(drafts, chart.id, line.drug.name)}
              onPress={() => setOpenDrug(line.drug)}
            />
          ))}
        </RowList>
      ) : (
        <AppText variant="detail" color="muted">
          {t('substances.noneGiven')}
        </AppText>
      )}
      {otherDrugs.length > 0 && (
        <Button
          label={t('substances.addDrug')}
          icon={Plus}
          variant="tinted"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <OptionSheet
          title={t('substances.addDrug')}
          options={otherDrugs.map(drug => ({
            value: drug.name,
            label: drug.name,
            description: describeControlledDrug(drug),
          }))}
          onSelect={name => setOpenDrug(otherDrugs.find(drug => drug.name === name))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {openDrug && (
        <SubstanceSheet
          chartId={chart.id}
          patientName={scheduledCase.patient.name}
          timezone={timezone}
          line={findLine(openDrug) ?? createEmptyLine(openDrug)}
          onClose={() => setOpenDrug(undefined)}
        />
      )}
    </Card>
  );
}
