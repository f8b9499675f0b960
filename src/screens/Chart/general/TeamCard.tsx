import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { toggleItem } from '../../../domain/collections';
import type { Role } from '../../../domain/types';
import { useStaff } from '../../../hooks/useStaff';
import { useChartContext } from '../chartContext';
import { ChartTextField } from '../fields/ChartTextField';

export function TeamCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('chart.team')}>
      <TeamField name="providerIds" userRole="provider" />
      <TeamField name="anesAssistantIds" userRole="anesAssistant" />
      <ChartTextField name="officeAssistants" autoCapitalize="words" />
    </Card>
  );
}

function TeamField({
  name,
  userRole,
}: {
  name: 'providerIds' | 'anesAssistantIds';
  userRole: Role;
}) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const staff = useStaff().data ?? [];
  const candidates = staff.filter(
    user =>
      chart[name].includes(user.id) || (!isReadOnly && user.isActive && user.role === userRole),
  );

  return (
    <ChipGroup
      label={t(`chart.fields.${name}`)}
      hint={
        candidates.length === 0
          ? t(isReadOnly ? 'chart.nobodyListed' : 'chart.nobodyInRole')
          : undefined
      }
      options={candidates.map(user => ({ value: user.id, label: user.displayName }))}
      selected={chart[name]}
      onSelect={userId => updateFields({ [name]: toggleItem(chart[name], userId) })}
      isDisabled={isReadOnly}
    />
  );
}
