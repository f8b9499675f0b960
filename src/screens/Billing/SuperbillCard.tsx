import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { getSuperbillSource } from '../../services/api/billing';

import { ExportRow } from './ExportRow';

export function SuperbillCard({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation();
  return (
    <Card isList>
      <ExportRow
        title={t('billing.superbill.export')}
        subtitle={t('billing.superbill.hint')}
        source={getSuperbillSource(appointmentId)}
      />
    </Card>
  );
}
