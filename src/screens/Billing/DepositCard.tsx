import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../components/billing/AmountRow';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { hasCoveredTime } from '../../domain/billing/status';
import { describeOverage, formatCard } from '../../domain/billing/text';
import type { Billing } from '../../domain/billing/types';
import { formatMoney } from '../../domain/money';

import type { BillingView } from './billingView';
import { DepositActions } from './DepositActions';
import { HeadlineAmount } from './HeadlineAmount';
import { useMainAction } from './useMainAction';

export function DepositCard(props: BillingView & { onOpenPayment: (paymentId: string) => void }) {
  const { t } = useTranslation();
  const { billing } = props;
  const { depositCents, depositPaidCents, depositDueCents, depositCoversMin, savedCard } = billing;
  const isOverageInFooter = useMainAction(props) === 'overage';
  const hasEnded = billing.minutes !== null;

  return (
    <Card>
      <HeadlineAmount
        label={t('billing.kinds.deposit')}
        amount={depositCents > 0 ? formatMoney(depositCents) : t('billing.deposit.none')}
        accessory={<DepositPill billing={billing} />}
      />
      {depositPaidCents > 0 && depositDueCents !== 0 && (
        <Stack gap="sm">
          <AmountRow label={t('billing.received')} value={formatMoney(-depositPaidCents)} />
          <AmountRow
            isTotal
            label={t(depositDueCents < 0 ? 'billing.statuses.credit' : 'billing.stillDue')}
            value={formatMoney(Math.abs(depositDueCents))}
          />
        </Stack>
      )}
      {!hasEnded && (
        <Stack gap="sm">
          <Divider />
          {hasCoveredTime(billing) && (
            <AmountRow
              label={t('billing.deposit.covers')}
              value={t('common.minutes', { count: depositCoversMin })}
            />
          )}
          {savedCard && (
            <AmountRow label={t('billing.methods.savedCard')} value={formatCard(savedCard)} />
          )}
          <AppText variant="detail" color="muted">
            {describeOverage(billing)}
          </AppText>
        </Stack>
      )}
      {isOverageInFooter && depositDueCents > 0 && <DepositActions {...props} isInCard />}
    </Card>
  );
}

function DepositPill({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  if (billing.depositDueCents > 0) {
    return <Pill tone="warning" label={t('billing.deposit.isDue')} />;
  }
  return billing.depositPaidCents > 0 ? (
    <Pill tone="success" label={t('billing.statuses.paid')} />
  ) : (
    <Pill label={t('billing.deposit.nothingDue')} />
  );
}
