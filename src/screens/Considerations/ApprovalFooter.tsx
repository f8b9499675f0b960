import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/common/Button';
import { ScreenFooter } from '../../components/common/Screen';
import type { ConsiderationMedication, Considerations } from '../../domain/considerations';
import { useToastMutation } from '../../hooks/useToastMutation';
import { approveConsiderations, CONSIDERATIONS_KEY } from '../../services/api/considerations';

interface ApprovalFooterProps {
  appointmentId: string;
  considerations: Considerations;
  canApprove: boolean;
  onDecide: (medication: ConsiderationMedication) => void;
}

/** Offers the next step: decide a medication, approve, or leave. */
export function ApprovalFooter({
  appointmentId,
  considerations,
  canApprove,
  onDecide,
}: ApprovalFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runMutation, isPending } = useToastMutation(
    (revision: string) => approveConsiderations(appointmentId, revision),
    CONSIDERATIONS_KEY,
    t('considerations.approved'),
  );

  function getNextStep(): ButtonProps {
    if (!canApprove || considerations.approval) {
      return { label: t('common.done'), variant: 'tinted', onPress: navigation.goBack };
    }
    const undecidedMedications = considerations.meds.filter(({ action }) => action === null);
    const [nextMedication] = undecidedMedications;
    if (nextMedication) {
      return {
        label: t('considerations.decide', { count: undecidedMedications.length }),
        onPress: () => onDecide(nextMedication),
      };
    }
    return {
      label: t('considerations.approve'),
      icon: Check,
      isLoading: isPending,
      onPress: () => runMutation(considerations.revision),
    };
  }

  return (
    <ScreenFooter>
      <Button {...getNextStep()} />
    </ScreenFooter>
  );
}
