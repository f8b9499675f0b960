import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../../components/common/CheckRow';
import { EmptyState } from '../../../components/common/EmptyState';
import { RowList } from '../../../components/common/ListRow';
import { QueryPlaceholder } from '../../../components/common/QueryView';
import { Section } from '../../../components/common/Section';
import { Sheet } from '../../../components/common/Sheet';
import { buildTemplateEdits } from '../../../domain/chart/templateEdits';
import { groupBy } from '../../../domain/collections';
import type { Schemas } from '../../../domain/types';
import { useDrugs } from '../../../hooks/useDrugs';
import { useStaffNames } from '../../../hooks/useStaff';
import { useTemplates } from '../../../hooks/useTemplates';
import { useToast } from '../../../hooks/useToast';
import { useChartContext } from '../chartContext';
import { useDoseChecks } from '../drugs/useDoseChecks';

type Template = Schemas['TemplateResponse'];

const listDrugNames = (template: Template) => [...new Set(template.doses.map(dose => dose.drug))];

export function TemplateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getStaffNames = useStaffNames();
  const { chart, editChart } = useChartContext();
  const { checkAllergies } = useDoseChecks();
  const drugs = useDrugs().data ?? [];
  const templatesQuery = useTemplates();

  const getSortRank = (ownerId: string) => Number(chart.providerIds.includes(ownerId));
  const groups = [...groupBy(templatesQuery.data ?? [], template => template.ownerId)].sort(
    ([first], [second]) => getSortRank(second) - getSortRank(first),
  );

  async function applyTemplate(template: Template) {
    onClose();
    if (template.id === chart.template?.id) {
      return;
    }
    let { doses } = template;
    for (const name of listDrugNames(template)) {
      if (!(await checkAllergies(name))) {
        doses = doses.filter(dose => dose.drug !== name);
      }
    }
    editChart(...buildTemplateEdits(chart, { ...template, doses }, drugs));
    showToast({ message: t('chart.templates.applied', { name: template.name }) });
  }

  return (
    <Sheet
      title={t('chart.templates.title')}
      subtitle={t('chart.templates.subtitle')}
      onClose={onClose}
    >
      {!templatesQuery.data && <QueryPlaceholder query={templatesQuery} />}
      {templatesQuery.data?.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('chart.templates.none')}
          message={t('chart.templates.noneHint')}
        />
      )}
      {groups.map(([ownerId, templates]) => (
        <Section key={ownerId} title={getStaffNames(ownerId)}>
          <RowList>
            {templates.map(template => (
              <CheckRow
                key={template.id}
                role="radio"
                label={template.name}
                description={listDrugNames(template).join(', ')}
                isChecked={template.id === chart.template?.id}
                onChange={() => applyTemplate(template)}
              />
            ))}
          </RowList>
        </Section>
      ))}
    </Sheet>
  );
}
