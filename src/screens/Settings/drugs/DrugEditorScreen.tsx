import Archive from 'lucide-react-native/icons/archive';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { buildOptions } from '../../../components/common/options';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { RowGroup } from '../../../components/common/RowGroup';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { SelectField } from '../../../components/common/SelectField';
import { SwitchRow } from '../../../components/common/SwitchRow';
import type { Drug } from '../../../domain/chart/types';
import {
  buildDrugDefinition,
  createDrugFormSchema,
  createDrugFormValues,
  type DrugDefinition,
} from '../../../domain/practice/drugForm';
import { useDrugs, useSaveDrug } from '../../../hooks/useDrugs';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useTemplates } from '../../../hooks/useTemplates';
import { useRouteParams } from '../useRouteParams';
import { useVersionedSave } from '../useVersionedSave';

import { DosingCard } from './DosingCard';
import { CATEGORIES, SCHEDULES } from './drugOptions';
import { LocalAnestheticCard } from './LocalAnestheticCard';
import { OptionalChipGroup } from './OptionalChipGroup';

export function DrugEditorScreen() {
  const { t } = useTranslation();
  const drugId = useRouteParams<'DrugEditor'>()?.drugId;
  const title = t(drugId ? 'drugList.edit' : 'drugList.new');
  return (
    <ScreenLoader title={title} query={useDrugs()}>
      {drugs => (
        <DrugForm title={title} drug={drugs.find(({ id }) => id === drugId)} drugs={drugs} />
      )}
    </ScreenLoader>
  );
}

function DrugForm({ title, drug, drugs }: { title: string; drug?: Drug; drugs: Drug[] }) {
  const { t } = useTranslation();
  const templates = useTemplates().data ?? [];
  const { id, saveContent } = useVersionedSave<DrugDefinition>(drug, useSaveDrug().mutateAsync);

  const form = useScreenForm({
    initialValues: createDrugFormValues(drug),
    schema: createDrugFormSchema({
      drug,
      otherDrugs: drugs.filter(other => other.id !== id),
      templates,
    }),
    successMessage: t('drugList.saved'),
    onSave: values => saveContent(buildDrugDefinition(values)),
  });
  const { values, setFieldValue } = form;

  return (
    <FormScreen title={title} subtitle={drug?.name} form={form}>
      <Card>
        <NameField name="name" label={t('drugList.name')} autoCapitalize="sentences" />
        <SelectField
          label={t('drugList.category')}
          hint={t('drugList.categoryHint')}
          valueText={t(`drugList.categories.${values.category}`)}
          renderSheet={closeSheet => (
            <OptionSheet
              title={t('drugList.category')}
              options={buildOptions(CATEGORIES, category => t(`drugList.categories.${category}`))}
              selected={values.category}
              onSelect={category => setFieldValue('category', category)}
              onClose={closeSheet}
            />
          )}
        />
      </Card>
      <LocalAnestheticCard />
      <DosingCard />
      <Card title={t('drugList.safety')}>
        <FormTextField
          name="allergyTerms"
          label={t('drugList.allergyTerms')}
          hint={t('drugList.allergyTermsHint')}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
          numberOfLines={6}
        />
        <OptionalChipGroup
          label={t('drugList.schedule')}
          values={SCHEDULES}
          selected={values.controlledSchedule}
          onSelect={schedule => setFieldValue('controlledSchedule', schedule)}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          icon={Star}
          title={t('drugList.favorite')}
          subtitle={t('drugList.favoriteHint')}
          isOn={values.isFavorite}
          onChange={isOn => setFieldValue('isFavorite', isOn)}
        />
        {drug && (
          <SwitchRow
            icon={Archive}
            title={t('settings.archived')}
            subtitle={t('drugList.archivedHint')}
            isOn={values.isArchived}
            onChange={isOn => setFieldValue('isArchived', isOn)}
          />
        )}
      </RowGroup>
    </FormScreen>
  );
}
