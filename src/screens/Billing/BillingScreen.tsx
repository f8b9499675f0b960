import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSkeleton } from '../../components/billing/AmountSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLoader } from '../../components/common/ScreenLoader';
import type { ScheduledCase } from '../../domain/types';
import { useBilling, usePaymentActivity } from '../../hooks/useBilling';
import { useCase } from '../../hooks/useSchedule';

import { BillingFooter } from './BillingFooter';
import { BillingNotices } from './BillingNotices';
import type { BillingView } from './billingView';
import { DepositCard } from './DepositCard';
import { InvoiceList } from './InvoiceList';
import { OverageCard } from './OverageCard';
import { PaymentHistory } from './PaymentHistory';
import { PaymentSheet } from './PaymentSheet';
import { SuperbillCard } from './SuperbillCard';

export function BillingScreen({ route }: StaticScreenProps<{ appointmentId: string }>) {
  const { t } = useTranslation();
  return (
    <ScreenLoader title={t('billing.title')} query={useCase(route.params.appointmentId)}>
      {scheduledCase => <CaseBilling scheduledCase={scheduledCase} />}
    </ScreenLoader>
  );
}

function CaseBilling({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const query = useBilling(scheduledCase);
  const activity = usePaymentActivity(scheduledCase.id, query.data);
  const [openPaymentId, setOpenPaymentId] = useState<string | null>(null);
  const view: BillingView | undefined = query.data && {
    scheduledCase,
    billing: query.data,
    activity,
  };
  const openPayment = query.data?.payments.find(({ id }) => id === openPaymentId);

  return (
    <Screen
      header={<ScreenHeader title={t('billing.title')} subtitle={scheduledCase.patient.name} />}
      footer={view && <BillingFooter {...view} onOpenPayment={setOpenPaymentId} />}
    >
      <QueryView query={query} skeleton={<AmountSkeleton />}>
        {billing => (
          <ScreenContent onRefresh={query.refetch}>
            <BillingCards
              scheduledCase={scheduledCase}
              billing={billing}
              activity={activity}
              onOpenPayment={setOpenPaymentId}
            />
          </ScreenContent>
        )}
      </QueryView>
      {view && openPayment && (
        <PaymentSheet {...view} payment={openPayment} onClose={() => setOpenPaymentId(null)} />
      )}
    </Screen>
  );
}

function BillingCards({
  onOpenPayment,
  ...view
}: BillingView & { onOpenPayment: (paymentId: string) => void }) {
  const { minutes, overageStatus, depositDueCents, invoices } = view.billing;
  const hasEnded = minutes !== null;
  return (
    <>
      {hasEnded ? (
        <OverageCard {...view} />
      ) : (
        <DepositCard {...view} onOpenPayment={onOpenPayment} />
      )}
      <BillingNotices {...view} />
      {hasEnded && depositDueCents !== 0 && <DepositCard {...view} onOpenPayment={onOpenPayment} />}
      {invoices.length > 0 && <InvoiceList {...view} />}
      <PaymentHistory {...view} onOpenPayment={onOpenPayment} />
      {hasEnded && overageStatus !== 'cancelled' && (
        <SuperbillCard appointmentId={view.scheduledCase.id} />
      )}
    </>
  );
}
