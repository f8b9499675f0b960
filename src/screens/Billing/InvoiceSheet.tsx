import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Layout';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { describeInvoice } from '../../domain/billing/text';
import type { Invoice } from '../../domain/billing/types';
import { formatDate, getLocalDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useBillingChange } from '../../hooks/useBillingChanges';
import { useConfirmation } from '../../hooks/useConfirmation';
import { getInvoiceSource, voidInvoice } from '../../services/api/billing';

import type { BillingView } from './billingView';
import { ExportRow } from './ExportRow';
import { HeadlineAmount } from './HeadlineAmount';
import { useCanBillOverage } from './useMainAction';

interface InvoiceSheetProps extends BillingView {
  invoice: Invoice;
  onClose: () => void;
}

export function InvoiceSheet({
  scheduledCase,
  billing,
  activity,
  invoice,
  onClose,
}: InvoiceSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { id: appointmentId, office } = scheduledCase;
  const { id: invoiceId, number, amountCents } = invoice;
  const applyChange = useBillingChange(appointmentId);
  const { runAction, isRunning } = useActionRunner();
  const canChange = useCanBillOverage() && invoice.state === 'open' && activity !== 'unconfirmed';
  const date = formatDate(getLocalDate(invoice.createdAt, office.timezone), 'shortDate');

  function openPaymentForm() {
    onClose();
    navigation.navigate('RecordPayment', {
      appointmentId,
      debt: { kind: 'invoice', invoiceId },
      dueCents: amountCents,
    });
  }

  function openEmailForm() {
    onClose();
    navigation.navigate('BillingEmail', {
      appointmentId,
      subject: 'invoice',
      subjectId: invoiceId,
    });
  }

  async function confirmVoid() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.invoice.voidTitle', { number }),
      message: t('billing.invoice.voidMessage'),
      confirmLabel: t('billing.invoice.voidConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        applyChange(voidInvoice(invoiceId)).then(onClose),
        t('billing.invoice.voided'),
      );
    }
  }

  return (
    <Sheet
      title={t('billing.invoice.title', { number })}
      subtitle={describeInvoice(billing, invoice)}
      onClose={onClose}
      footer={
        canChange ? (
          <Row>
            <Button
              label={t('billing.invoice.void')}
              variant="dangerTinted"
              fill
              isLoading={isRunning}
              onPress={confirmVoid}
            />
            <Button
              label={t('billing.invoice.markPaid')}
              fill
              isDisabled={isRunning}
              onPress={openPaymentForm}
            />
          </Row>
        ) : undefined
      }
    >
      <HeadlineAmount
        label={t('billing.invoice.issued', { date })}
        amount={formatMoney(amountCents)}
      />
      <RowList>
        <ExportRow title={t('billing.invoice.export')} source={getInvoiceSource(invoiceId)} />
        {canChange && (
          <ListRow
            leading={<IconTile icon={Mail} />}
            title={t('billing.email.invoice')}
            onPress={openEmailForm}
          />
        )}
      </RowList>
    </Sheet>
  );
}
