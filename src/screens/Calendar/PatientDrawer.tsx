import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { AllergyPill } from '../../components/case/AllergyPill';
import { StatusPill } from '../../components/case/StatusPill';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { InitialsAvatar } from '../../components/common/InitialsAvatar';
import { Row } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { Sheet, SheetTitle } from '../../components/common/Sheet';
import { formatAgeAtVisit, formatWeight } from '../../domain/cases';
import { formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { formatTime } from '../../domain/time';
import type { ScheduledCase } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { useStaffNames } from '../../hooks/useStaff';

export function PatientDrawer({
  scheduledCase,
  onClose,
}: {
  scheduledCase: ScheduledCase;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffNames = useStaffNames();
  const { patient, office, chart, status } = scheduledCase;
  const canOpenChart = usePermission('editCharts') && (chart !== null || status !== 'cancelled');
  const sex = patient.sex !== 'unknown' && t(`cases.sex.${patient.sex}`);

  function openChart() {
    onClose();
    navigation.navigate('Chart', { chartId: scheduledCase.id });
  }

  return (
    <Sheet
      title={patient.name}
      onClose={onClose}
      header={
        <Row gap="md">
          <InitialsAvatar name={patient.name} />
          <SheetTitle
            title={patient.name}
            subtitle={joinDetails(
              formatAgeAtVisit(scheduledCase),
              sex,
              formatWeight(patient.weightKg),
            )}
          />
          <StatusPill scheduledCase={scheduledCase} />
        </Row>
      }
      footer={
        canOpenChart && (
          <Button label={t(chart ? 'cases.openChart' : 'cases.startChart')} onPress={openChart} />
        )
      }
    >
      <Row wrap>
        <Pill
          icon={Clock}
          label={t('cases.scheduled', {
            time: formatTime(scheduledCase.scheduledStart, office.timezone),
          })}
        />
        <AllergyPill allergies={patient.allergies} />
      </Row>
      <Card title={t('cases.visit')} gap="sm" isOutlined>
        <DetailRow label={t('cases.procedure')} value={scheduledCase.procedure} />
        <DetailRow label={t('cases.office')} value={office.name} />
        <DetailRow label={t('cases.dentist')} value={scheduledCase.dentist} />
        <DetailRow
          label={t('cases.providers')}
          value={getStaffNames(...scheduledCase.providerIds)}
        />
        <DetailRow
          label={t('cases.assistants')}
          value={getStaffNames(...scheduledCase.anesAssistantIds)}
        />
      </Card>
      <Card title={t('cases.patient')} gap="sm" isOutlined>
        <DetailRow label={t('cases.dateOfBirth')} value={formatDate(patient.dob, 'longDate')} />
        <DetailRow label={t('cases.guardian')} value={patient.guardianName} />
        <DetailRow label={t('cases.phone')} value={patient.phone} />
      </Card>
    </Sheet>
  );
}
