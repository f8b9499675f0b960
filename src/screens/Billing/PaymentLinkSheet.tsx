import { useNavigation } from '@react-navigation/native';
import Loader from 'lucide-react-native/icons/loader';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { QrCode } from '../../components/common/QrCode';
import { Sheet } from '../../components/common/Sheet';
import { describeEmail } from '../../domain/billing/text';
import type { Payment } from '../../domain/billing/types';
import { formatMoney } from '../../domain/money';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useFastBillingPoll } from '../../hooks/useBilling';
import { useBillingChange } from '../../hooks/useBillingChanges';
import { useConfirmation } from '../../hooks/useConfirmation';
import { cancelDepositLink } from '../../services/api/billing';

import type { BillingView } from './billingView';

const QR_CODE_SIZE = 240;

interface PaymentLinkSheetProps extends BillingView {
  payment: Payment;
  linkUrl: string;
  onClose: () => void;
}

export function PaymentLinkSheet({
  scheduledCase,
  billing,
  payment,
  linkUrl,
  onClose,
}: PaymentLinkSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { id: appointmentId } = scheduledCase;
  const applyChange = useBillingChange(appointmentId);
  const { runAction, isRunning } = useActionRunner();
  const isDeposit = payment.kind === 'deposit';
  const emailText = describeEmail(billing, payment.id);
  useFastBillingPoll(appointmentId);

  function openEmailForm() {
    onClose();
    navigation.navigate('BillingEmail', { appointmentId, subject: 'link', subjectId: payment.id });
  }

  async function cancelLink() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.link.cancelTitle'),
      message: t('billing.link.cancelMessage'),
      confirmLabel: t('billing.link.cancel'),
      cancelLabel: t('billing.link.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        applyChange(cancelDepositLink(payment.id)).then(onClose),
        t('billing.link.cancelled'),
      );
    }
  }

  return (
    <Sheet
      title={t('billing.link.title', { amount: formatMoney(payment.amountCents) })}
      subtitle={scheduledCase.patient.name}
      onClose={onClose}
      footer={
        isDeposit ? (
          <Row>
            <Button
              label={t('billing.link.cancel')}
              variant="outline"
              fill
              isLoading={isRunning}
              onPress={cancelLink}
            />
            <Button label={t('billing.email.link')} icon={Mail} fill onPress={openEmailForm} />
          </Row>
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <Stack align="center" gap="sm">
        <QrCode url={linkUrl} label={t('billing.link.qrCode')} size={QR_CODE_SIZE} />
        <Pill tone="info" icon={Loader} label={t('billing.link.waiting')} />
        <AppText variant="detail" color="muted" align="center">
          {t(isDeposit ? 'billing.link.depositHint' : 'billing.link.invoiceHint')}
        </AppText>
        {!!emailText && (
          <AppText variant="label" align="center">
            {emailText}
          </AppText>
        )}
      </Stack>
    </Sheet>
  );
}
