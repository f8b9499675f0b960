import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { getIntakeStatus, type IntakeStatus } from '../../domain/intake/status';
import type { ScheduledCase } from '../../domain/types';
import { useLocalIntake } from '../../hooks/useIntake';
import type { Tone } from '../../styles/colors';
import { Pill } from '../common/Pill';

import { NewAllergiesPill } from './NewAllergiesPill';

export const STATUS_APPEARANCES: Record<IntakeStatus, { tone: Tone; icon: LucideIcon }> = {
  needed: { tone: 'warning', icon: ClipboardList },
  draft: { tone: 'warning', icon: ClipboardPen },
  pending: { tone: 'info', icon: CloudUpload },
  refused: { tone: 'danger', icon: CircleAlert },
  complete: { tone: 'success', icon: Check },
};

/** Renders nothing when the case's intake needs no action. */
export function IntakePill({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const localIntake = useLocalIntake(scheduledCase.patientId);
  const status = getIntakeStatus(localIntake, scheduledCase.hasIntake);
  const isCaseClosed = ['completed', 'cancelled'].includes(scheduledCase.status);
  const isUnsigned = status === 'needed' || status === 'draft';

  if (status === 'complete' || (isCaseClosed && isUnsigned)) {
    return null;
  }
  return (
    <>
      <Pill label={t(`intake.pill.${status}`)} {...STATUS_APPEARANCES[status]} />
      <NewAllergiesPill patient={scheduledCase.patient} />
    </>
  );
}
