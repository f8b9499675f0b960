import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { RowGroup } from '../../../components/common/RowGroup';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { SelectField } from '../../../components/common/SelectField';
import {
  buildTemplateContent,
  createTemplateFormSchema,
  createTemplateFormValues,
  type TemplateContent,
} from '../../../domain/practice/templateForm';
import type { Template } from '../../../domain/practice/types';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useStaff } from '../../../hooks/useStaff';
import { useDeleteTemplate, useSaveTemplate, useTemplates } from '../../../hooks/useTemplates';
import { ActionRow } from '../ActionRow';
import { useRouteParams } from '../useRouteParams';
import { useVersionedSave } from '../useVersionedSave';

import { DosesCard } from './DosesCard';
import { VitalsCard } from './VitalsCard';

export function TemplateEditorScreen() {
  const { t } = useTranslation();
  const templateId = useRouteParams<'TemplateEditor'>()?.templateId;
  const title = t(templateId ? 'templates.edit' : 'templates.new');
  return (
    <ScreenLoader title={title} query={useTemplates()}>
      {templates => (
        <TemplateForm title={title} template={templates.find(({ id }) => id === templateId)} />
      )}
    </ScreenLoader>
  );
}

function TemplateForm({ title, template }: { title: string; template?: Template }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const staff = useStaff().data ?? [];
  const deleteTemplate = useDeleteTemplate();
  const { saveContent } = useVersionedSave<TemplateContent>(
    template,
    useSaveTemplate().mutateAsync,
  );

  const form = useScreenForm({
    initialValues: createTemplateFormValues(
      template ?? { ownerId: user.role === 'provider' ? user.id : '' },
    ),
    schema: createTemplateFormSchema(),
    successMessage: t('templates.saved'),
    onSave: values => saveContent(buildTemplateContent(values)),
  });
  const ownerOptions = staff
    .filter(({ role, isActive }) => role === 'provider' && isActive)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  return (
    <FormScreen title={title} form={form}>
      <Card>
        <NameField name="name" label={t('templates.name')} autoCapitalize="sentences" />
        <SelectField
          label={t('templates.owner')}
          valueText={staff.find(({ id }) => id === form.values.ownerId)?.displayName}
          error={form.submitCount > 0 ? form.errors.ownerId : undefined}
          renderSheet={closeSheet => (
            <OptionSheet
              title={t('templates.owner')}
              subtitle={ownerOptions.length === 0 ? t('templates.noProviders') : undefined}
              options={ownerOptions}
              selected={form.values.ownerId}
              onSelect={ownerId => form.setFieldValue('ownerId', ownerId)}
              onClose={closeSheet}
            />
          )}
        />
      </Card>
      <DosesCard doses={form.values.doses} onChange={doses => form.setFieldValue('doses', doses)} />
      <VitalsCard />
      {template && (
        <RowGroup>
          <ActionRow
            icon={Trash}
            title={t('templates.delete.action')}
            successMessage={t('templates.delete.done')}
            confirmation={{
              title: t('settings.deleteNamed', { name: template.name }),
              message: t('templates.delete.message'),
              confirmLabel: t('common.delete'),
            }}
            onRun={() => deleteTemplate.mutateAsync(template.id).then(form.leaveScreen)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
