import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/common/Button';
import { Row, Stack } from '../../components/common/Layout';
import { findFailedCharge, getBalanceDue } from '../../domain/billing/status';
import { formatCard, formatOverageArithmetic } from '../../domain/billing/text';
import { formatMoney } from '../../domain/money';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useHasUnsyncedTimes } from '../../hooks/useOutbox';
import { useToast } from '../../hooks/useToast';
import { collectOverage } from '../../services/api/billing';

import type { BillingView } from './billingView';
import { useGatewayAction } from './useGatewayAction';

export function OverageActions({ scheduledCase, billing, activity }: BillingView) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { id: appointmentId, patient } = scheduledCase;
  const runGatewayAction = useGatewayAction(appointmentId);
  const isDisabled = useHasUnsyncedTimes(appointmentId) || activity === 'sending';
  const dueCents = getBalanceDue(billing);
  const card = billing.savedCard && formatCard(billing.savedCard);
  const isDeclined = findFailedCharge(billing)?.failure === 'declined';

  async function chargeCard() {
    const values = {
      amount: formatMoney(dueCents),
      card,
      name: patient.name,
      arithmetic: formatOverageArithmetic(billing),
    };
    const isConfirmed = await requestConfirmation({
      icon: CreditCard,
      title: t('billing.charge.title', values),
      message: t(
        dueCents === billing.overageCents
          ? 'billing.charge.message'
          : 'billing.charge.remainderMessage',
        values,
      ),
      confirmLabel: t('billing.charge.confirm', values),
    });
    if (!isConfirmed) {
      return;
    }
    const payment = await runGatewayAction(attempt =>
      collectOverage(appointmentId, { ...attempt, method: 'savedCard', amountCents: dueCents }),
    );
    if (payment?.state === 'succeeded') {
      showToast({ message: t('billing.charge.done', values) });
    }
  }

  const actions: ButtonProps[] = [
    {
      label: t('billing.invoice.send'),
      onPress: () => navigation.navigate('SendInvoice', { appointmentId, dueCents }),
    },
    {
      label: t('billing.record.title'),
      onPress: () =>
        navigation.navigate('RecordPayment', {
          appointmentId,
          debt: { kind: 'overage' },
          dueCents,
        }),
    },
  ];
  const chargeAction = { onPress: chargeCard, isLoading: activity === 'sending' };
  if (card && isDeclined) {
    actions.push({ ...chargeAction, label: t('billing.charge.again') });
  } else if (card) {
    actions.unshift({ ...chargeAction, label: t('billing.charge.action'), icon: CreditCard });
  }
  const [mainAction, ...otherActions] = actions;

  return (
    <Stack gap="sm">
      {mainAction && <Button {...mainAction} isDisabled={isDisabled} />}
      <Row>
        {otherActions.map(action => (
          <Button key={action.label} {...action} variant="outline" fill isDisabled={isDisabled} />
        ))}
      </Row>
    </Stack>
  );
}
