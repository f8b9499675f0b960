import { AllergyPill } from '../../components/case/AllergyPill';
import { RepeatBadgeButton } from '../../components/case/RepeatBadge';
import { Card } from '../../components/common/Card';
import { InitialsAvatar } from '../../components/common/InitialsAvatar';
import { Row, Stack } from '../../components/common/Layout';
import { SheetTitle } from '../../components/common/Sheet';
import { formatDemographics } from '../../domain/patientDetails';
import type { Patient, VisitSummary } from '../../domain/types';
import { useToday } from '../../hooks/useToday';

export function IdentityCard({
  patient,
  lastVisit,
}: {
  patient: Patient;
  lastVisit: VisitSummary | null;
}) {
  const today = useToday();
  return (
    <Card>
      <Row gap="md">
        <InitialsAvatar name={patient.name} size={56} />
        <Stack fill gap="xs" align="flex-start">
          <SheetTitle title={patient.name} subtitle={formatDemographics(patient, today)} />
          <AllergyPill allergies={patient.allergies} />
        </Stack>
      </Row>
      {lastVisit && <RepeatBadgeButton visit={lastVisit} />}
    </Card>
  );
}
