import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientDrawer } from '../../components/case/PatientDrawer';
import { StatusPill } from '../../components/case/StatusPill';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { CardPlaceholder } from '../../components/common/CardPlaceholder';
import { ListRow, RowList } from '../../components/common/ListRow';
import { getCaseDate } from '../../domain/cases';
import { formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { formatTime } from '../../domain/time';
import type { ScheduledCase } from '../../domain/types';
import { usePatientVisits } from '../../hooks/usePatients';

export function VisitsCard({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const visitsQuery = usePatientVisits(patientId);
  const [openVisitId, setOpenVisitId] = useState<string | null>(null);
  const visits = visitsQuery.data;
  const openVisit = visits?.find(visit => visit.id === openVisitId);

  function describeVisit({ procedure, office, outcome, status }: ScheduledCase): string {
    const outcomeLine = outcome && outcome !== status && t('patients.visitOutcome', { outcome });
    return [procedure, office.name, outcomeLine].filter(Boolean).join('\n');
  }

  return (
    <Card title={t('patients.visits')} gap="xs">
      {!visits && <CardPlaceholder query={visitsQuery} />}
      {visits?.length === 0 && <AppText color="muted">{t('patients.noVisits')}</AppText>}
      <RowList>
        {visits?.map(visit => (
          <ListRow
            key={visit.id}
            title={joinDetails(
              formatDate(getCaseDate(visit), 'shortDate'),
              formatTime(visit.scheduledStart, visit.office.timezone),
            )}
            subtitle={describeVisit(visit)}
            trailing={<StatusPill scheduledCase={visit} />}
            onPress={() => setOpenVisitId(visit.id)}
          />
        ))}
      </RowList>
      {openVisit && (
        <PatientDrawer
          scheduledCase={openVisit}
          isOnPatientPage
          onClose={() => setOpenVisitId(null)}
        />
      )}
    </Card>
  );
}
