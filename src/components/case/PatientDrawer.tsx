import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { getCaseDate } from '../../domain/cases';
import {
  formatDemographics,
  listContactDetails,
  listHealthDetails,
} from '../../domain/patientDetails';
import { formatTime } from '../../domain/time';
import type { ScheduledCase } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { useVisitDetails } from '../../hooks/useVisitDetails';
import { BillingCard } from '../billing/BillingCard';
import { BillingPill } from '../billing/BillingPill';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DetailCard } from '../common/DetailCard';
import { InitialsAvatar } from '../common/InitialsAvatar';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Sheet, SheetTitle } from '../common/Sheet';
import { ConsiderationsCard } from '../considerations/ConsiderationsCard';
import { FilesCard } from '../files/FilesCard';
import { IntakeCard } from '../intake/IntakeCard';
import { NewAllergiesPill } from '../intake/NewAllergiesPill';

import { ActualTime } from './ActualTime';
import { AllergyPill } from './AllergyPill';
import { DrawerActions } from './DrawerActions';
import { RepeatBadgeButton } from './RepeatBadge';
import { StatusSelector } from './StatusSelector';

// On a small phone, a longer word fits beside the status selector only without the avatar.
const MAX_WORD_LENGTH_WITH_AVATAR = 12;

interface PatientDrawerProps {
  scheduledCase: ScheduledCase;
  /** Hides the link to the patient's page. */
  isOnPatientPage?: boolean;
  onClose: () => void;
}

export function PatientDrawer({ scheduledCase, isOnPatientPage, onClose }: PatientDrawerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listVisitDetails = useVisitDetails();
  const canOpenPatient = usePermission('managePractice') && !isOnPatientPage;
  const { patient, office, scheduledStart, lastVisit, cancelReason } = scheduledCase;
  const hasAvatar = patient.name
    .split(/[ -]/)
    .every(word => word.length <= MAX_WORD_LENGTH_WITH_AVATAR);

  function openPatient() {
    onClose();
    navigation.navigate('Patient', { patientId: patient.id });
  }

  return (
    <Sheet
      title={patient.name}
      onClose={onClose}
      header={
        <Row gap="md">
          {hasAvatar && <InitialsAvatar name={patient.name} />}
          <SheetTitle
            title={patient.name}
            subtitle={formatDemographics(patient, getCaseDate(scheduledCase))}
          />
          <StatusSelector scheduledCase={scheduledCase} />
        </Row>
      }
      footer={<DrawerActions scheduledCase={scheduledCase} onClose={onClose} />}
    >
      <Row wrap>
        <Pill
          icon={Clock}
          label={t('cases.scheduled', { time: formatTime(scheduledStart, office.timezone) })}
        />
        <AllergyPill allergies={patient.allergies} />
        <NewAllergiesPill patient={patient} />
        <BillingPill scheduledCase={scheduledCase} />
        <ActualTime scheduledCase={scheduledCase} />
      </Row>
      {!!cancelReason && (
        <Banner
          tone="neutral"
          icon={CalendarX}
          title={t('cases.status.cancelled')}
          message={cancelReason}
        />
      )}
      {lastVisit && <RepeatBadgeButton visit={lastVisit} />}
      {scheduledCase.status !== 'cancelled' && (
        <>
          <ConsiderationsCard scheduledCase={scheduledCase} />
          <IntakeCard patient={patient} scheduledCase={scheduledCase} isOutlined />
        </>
      )}
      <FilesCard patientId={patient.id} isOutlined />
      <BillingCard scheduledCase={scheduledCase} isOutlined />
      <DetailCard title={t('cases.visit')} details={listVisitDetails(scheduledCase)} isOutlined />
      <DetailCard
        title={t('cases.patient')}
        details={[...listHealthDetails(patient), ...listContactDetails(patient)]}
        isOutlined
      >
        {canOpenPatient && (
          <Button label={t('cases.openPatient')} variant="tinted" isCompact onPress={openPatient} />
        )}
      </DetailCard>
    </Sheet>
  );
}
