import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DetailRow } from '../../components/common/DetailRow';
import { Row } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { Sheet } from '../../components/common/Sheet';
import { getCredit, getPaymentStatus } from '../../domain/billing/status';
import { formatPaymentTitle } from '../../domain/billing/text';
import type { Payment } from '../../domain/billing/types';
import { formatDate, getLocalDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { formatTime } from '../../domain/time';

import type { BillingView } from './billingView';
import { HeadlineAmount } from './HeadlineAmount';
import { PAYMENT_APPEARANCES } from './PaymentHistory';
import { PaymentLinkSheet } from './PaymentLinkSheet';
import { useCanBillOverage } from './useMainAction';

interface PaymentSheetProps extends BillingView {
  payment: Payment;
  onClose: () => void;
}

/** An open link shows its QR code, and the receipt replaces it when the payer has paid. */
export function PaymentSheet(props: PaymentSheetProps) {
  const { linkUrl } = props.payment;
  return linkUrl ? <PaymentLinkSheet {...props} linkUrl={linkUrl} /> : <ReceiptSheet {...props} />;
}

function ReceiptSheet({ scheduledCase, billing, activity, payment, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRefundRole = useCanBillOverage() || payment.kind === 'deposit';
  const canRefund = hasRefundRole && payment.refundableCents > 0 && activity !== 'unconfirmed';
  const status = getPaymentStatus(payment);
  const refundedCents = status === 'paid' ? payment.amountCents - payment.refundableCents : 0;
  const instant = payment.settledAt ?? payment.createdAt;
  const { timezone } = scheduledCase.office;

  function openRefund() {
    onClose();
    navigation.navigate('Refund', {
      appointmentId: scheduledCase.id,
      payment,
      creditCents: getCredit(billing, payment.kind),
    });
  }

  return (
    <Sheet
      title={formatPaymentTitle(payment, billing)}
      subtitle={scheduledCase.patient.name}
      onClose={onClose}
      footer={
        <Row>
          {canRefund && (
            <Button label={t('billing.kinds.refund')} variant="outline" fill onPress={openRefund} />
          )}
          <Button label={t('common.done')} fill onPress={onClose} />
        </Row>
      }
    >
      <HeadlineAmount
        label={t('billing.form.amount')}
        amount={formatMoney(payment.amountCents)}
        accessory={
          <Pill
            tone={PAYMENT_APPEARANCES[status].tone}
            label={t(`billing.paymentStatuses.${status}`)}
          />
        }
      />
      {payment.failure && <AppText>{t(`billing.failures.${payment.failure}`)}</AppText>}
      <DetailRow
        label={t('billing.history.date')}
        value={formatDate(getLocalDate(instant, timezone), 'shortDate')}
      />
      <DetailRow label={t('billing.history.time')} value={formatTime(instant, timezone)} />
      <DetailRow
        label={t('billing.paymentStatuses.refunded')}
        value={refundedCents > 0 ? formatMoney(refundedCents) : null}
      />
      <DetailRow label={t('billing.form.note')} value={payment.note} />
    </Sheet>
  );
}
