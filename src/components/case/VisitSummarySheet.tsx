import { useTranslation } from 'react-i18next';

import { formatDate } from '../../domain/dates';
import type { VisitSummary } from '../../domain/types';
import { useStaffNames } from '../../hooks/useStaff';
import { Button } from '../common/Button';
import { DetailCard } from '../common/DetailCard';
import { Sheet } from '../common/Sheet';

export function VisitSummarySheet({
  visit,
  onClose,
}: {
  visit: VisitSummary;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  return (
    <Sheet
      title={t('cases.lastVisitTitle')}
      subtitle={formatDate(visit.localDate, 'longDate')}
      onClose={onClose}
      footer={<Button label={t('common.done')} variant="tinted" onPress={onClose} />}
    >
      <DetailCard
        isOutlined
        details={[
          {
            label: t('cases.outcome'),
            value: visit.outcome.replace(/^./, letter => letter.toUpperCase()),
          },
          { label: t('cases.procedure'), value: visit.procedure },
          { label: t('cases.office'), value: visit.officeName },
          { label: t('cases.providers'), value: getStaffNames(...visit.providerIds) },
        ]}
      />
    </Sheet>
  );
}
