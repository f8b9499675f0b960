import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { BulletSections } from '../../components/considerations/BulletSections';
import { DobBanner } from '../../components/considerations/DobBanner';
import { MedicationTable } from '../../components/considerations/MedicationTable';
import { UnsyncedIntakeBanner } from '../../components/considerations/UnsyncedIntakeBanner';
import { IntakeCard } from '../../components/intake/IntakeCard';
import { formatAge, getCaseDate } from '../../domain/cases';
import type { ConsiderationBullet, ConsiderationMedication } from '../../domain/considerations';
import { joinDetails } from '../../domain/text';
import type { ScheduledCase } from '../../domain/types';
import { useConsiderations } from '../../hooks/useConsiderations';
import { usePermission } from '../../hooks/useCurrentUser';
import { useLocalIntake } from '../../hooks/useIntake';
import { useIsOnline } from '../../hooks/useIsOnline';

import { ApprovalFooter } from './ApprovalFooter';
import { RemovedBulletsCard } from './RemovedBulletsCard';
import { StatusCard } from './StatusCard';

export function ConsiderationsScreen({
  route,
}: StaticScreenProps<{ scheduledCase: ScheduledCase }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scheduledCase } = route.params;
  const { patient } = scheduledCase;
  const query = useConsiderations(scheduledCase);
  const hasUnsyncedIntake = !!useLocalIntake(patient.id)?.submission;
  const isOnline = useIsOnline();
  const canEdit = usePermission('signCharts') && isOnline;
  const age = query.data && formatAge(query.data.dob, getCaseDate(scheduledCase));

  const editBullet = (bullet?: ConsiderationBullet) =>
    navigation.navigate('ConsiderationBulletEditor', { patient, bullet });
  const editMedication = (medication?: ConsiderationMedication) =>
    navigation.navigate('ConsiderationMedicationEditor', { patient, medication });

  const renderAddButton = (label: string, onPress: () => void) =>
    canEdit && <Button label={label} icon={Plus} variant="tinted" isCompact onPress={onPress} />;

  return (
    <Screen
      header={
        <ScreenHeader title={t('considerations.title')} subtitle={joinDetails(patient.name, age)} />
      }
      footer={
        query.data && (
          <ApprovalFooter
            appointmentId={scheduledCase.id}
            considerations={query.data}
            canApprove={canEdit}
            onDecide={editMedication}
          />
        )
      }
    >
      <QueryView query={query}>
        {considerations => (
          <ScreenContent onRefresh={query.refetch}>
            <StatusCard
              hasUnsyncedIntake={hasUnsyncedIntake}
              considerations={considerations}
              timezone={scheduledCase.office.timezone}
            />
            <DobBanner considerations={considerations} />
            {hasUnsyncedIntake && <UnsyncedIntakeBanner />}
            {(considerations.intakeId === null || hasUnsyncedIntake) && (
              <IntakeCard patient={patient} scheduledCase={scheduledCase} />
            )}
            {(considerations.sections.length > 0 || canEdit) && (
              <Card gap="sm">
                <BulletSections
                  sections={considerations.sections}
                  onEdit={canEdit ? editBullet : undefined}
                />
                {renderAddButton(t('considerations.note.add'), editBullet)}
              </Card>
            )}
            <Card gap="sm">
              <MedicationTable
                considerations={considerations}
                onEdit={canEdit ? editMedication : undefined}
              />
              {renderAddButton(t('considerations.medication.add'), editMedication)}
            </Card>
            <RemovedBulletsCard considerations={considerations} canRestore={canEdit} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
