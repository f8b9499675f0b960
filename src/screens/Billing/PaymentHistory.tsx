import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Loader from 'lucide-react-native/icons/loader';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { getPaymentStatus, type PaymentStatus } from '../../domain/billing/status';
import { formatPaymentSummary, formatPaymentTitle } from '../../domain/billing/text';
import { preventBreaksInDetails } from '../../domain/lineBreaks';
import { getCurrentTime } from '../../network/serverClock';

import type { BillingView } from './billingView';
import { HistoryCard } from './HistoryCard';
import { HistoryRow, type RowAppearance } from './HistoryRow';

export const PAYMENT_APPEARANCES: Record<PaymentStatus, RowAppearance> = {
  checking: { icon: Loader, tone: 'warning' },
  waiting: { icon: Link, tone: 'info' },
  paid: { icon: Check, tone: 'success' },
  refunded: { icon: Undo, tone: 'info' },
  declined: { icon: X, tone: 'danger', isVoid: true },
  notReceived: { icon: X, tone: 'danger', isVoid: true },
  rejected: { icon: X, tone: 'danger', isVoid: true },
  cancelled: { icon: Ban, tone: 'neutral', isVoid: true },
  expired: { icon: Ban, tone: 'neutral', isVoid: true },
};

export function PaymentHistory({
  billing,
  scheduledCase,
  onOpenPayment,
}: BillingView & { onOpenPayment: (paymentId: string) => void }) {
  const { t } = useTranslation();
  return (
    <HistoryCard title={t('billing.history.title')}>
      {billing.payments.map(payment => (
        <HistoryRow
          key={payment.id}
          {...PAYMENT_APPEARANCES[getPaymentStatus(payment)]}
          title={formatPaymentTitle(payment, billing)}
          subtitle={preventBreaksInDetails(
            formatPaymentSummary(payment, scheduledCase.office.timezone, getCurrentTime()),
          )}
          amountCents={payment.refundedPaymentId ? -payment.amountCents : payment.amountCents}
          onPress={() => onOpenPayment(payment.id)}
        />
      ))}
      {billing.payments.length === 0 && (
        <ListRow
          leading={<IconTile icon={Wallet} tone="neutral" />}
          title={t('billing.history.emptyTitle')}
          subtitle={t('billing.history.emptyMessage')}
        />
      )}
    </HistoryCard>
  );
}
