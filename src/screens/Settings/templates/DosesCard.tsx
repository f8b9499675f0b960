import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrugMark } from '../../../components/case/DrugMark';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow, RowList } from '../../../components/common/ListRow';
import { QueryPlaceholder } from '../../../components/common/QueryView';
import { isSameDrug } from '../../../domain/chart/drugRows';
import type { Drug } from '../../../domain/chart/types';
import {
  describeDoseTiming,
  formatTemplateAmount,
} from '../../../domain/practice/templateDoseForm';
import { MAX_TEMPLATE_DOSE_COUNT, sortDoses } from '../../../domain/practice/templateForm';
import type { TemplateDose } from '../../../domain/practice/types';
import { joinDetails } from '../../../domain/text';
import { useDrugs } from '../../../hooks/useDrugs';

import { DoseSheet } from './DoseSheet';
import { DrugChoiceSheet } from './DrugChoiceSheet';

type OpenSheet = { name: 'drugChoice' } | { name: 'dose'; drug: Drug; dose?: TemplateDose };

interface DosesCardProps {
  doses: TemplateDose[];
  onChange: (doses: TemplateDose[]) => void;
}

export function DosesCard({ doses, onChange }: DosesCardProps) {
  const { t } = useTranslation();
  const drugsQuery = useDrugs();
  const drugs = drugsQuery.data;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isFull = doses.length >= MAX_TEMPLATE_DOSE_COUNT;

  function replaceDose(oldDose: TemplateDose | undefined, ...newDoses: TemplateDose[]) {
    onChange(
      sortDoses(
        oldDose
          ? doses.flatMap(dose => (dose === oldDose ? newDoses : dose))
          : [...doses, ...newDoses],
      ),
    );
    setSheet(null);
  }

  function renderDose(dose: TemplateDose, index: number) {
    const drug = drugs?.find(({ name }) => isSameDrug(name, dose.drug));
    return (
      <ListRow
        key={index}
        leading={<DrugMark category={drug?.category ?? 'other'} height={36} />}
        title={`${dose.drug} ${formatTemplateAmount(dose)}`}
        subtitle={joinDetails(
          describeDoseTiming(dose),
          (!drug || drug.isArchived) && t('templates.drugNotInUse'),
        )}
        trailing={
          drug ? undefined : (
            <IconButton
              icon={Trash}
              label={t('templates.removeDose')}
              onPress={() => replaceDose(dose)}
            />
          )
        }
        onPress={drug && (() => setSheet({ name: 'dose', drug, dose }))}
      />
    );
  }

  if (!drugs) {
    return <QueryPlaceholder query={drugsQuery} />;
  }
  return (
    <Card title={t('templates.doses')}>
      <AppText variant="detail" color="muted">
        {isFull
          ? t('templates.tooManyDoses', { count: MAX_TEMPLATE_DOSE_COUNT })
          : t('templates.dosesHint')}
      </AppText>
      {doses.length > 0 && <RowList>{doses.map(renderDose)}</RowList>}
      <Button
        label={t('templates.addDose')}
        icon={Plus}
        variant="tinted"
        isDisabled={isFull}
        onPress={() => setSheet({ name: 'drugChoice' })}
      />
      {sheet?.name === 'drugChoice' && (
        <DrugChoiceSheet
          drugs={drugs}
          onSelect={drug => setSheet({ name: 'dose', drug })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'dose' && (
        <DoseSheet
          drug={sheet.drug}
          dose={sheet.dose}
          onSave={dose => replaceDose(sheet.dose, dose)}
          onRemove={() => replaceDose(sheet.dose)}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}
