import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '../../components/billing/AmountRow';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider, Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { hasCoveredTime } from '../../domain/billing/status';
import { describeOverage, formatOverageAmount, getOverageTitle } from '../../domain/billing/text';
import type { Billing } from '../../domain/billing/types';
import { formatMoney } from '../../domain/money';
import { formatTime } from '../../domain/time';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import type { BillingView } from './billingView';
import { HeadlineAmount } from './HeadlineAmount';

export function OverageCard({ billing, scheduledCase }: BillingView) {
  const { t } = useTranslation();
  const { overageStatus, minutes, depositCoversMin } = billing;
  const amount = formatOverageAmount(billing);

  return (
    <Card>
      <HeadlineAmount
        label={getOverageTitle(billing)}
        amount={amount}
        accessory={<OveragePill billing={billing} />}
      >
        <TimeBar billing={billing} timezone={scheduledCase.office.timezone} />
      </HeadlineAmount>
      <Stack gap="sm">
        <AmountRow
          label={t('billing.overage.time')}
          value={t('common.minutes', { count: minutes ?? 0 })}
        />
        <Divider />
        {hasCoveredTime(billing) && (
          <>
            <AmountRow
              label={t('billing.deposit.covers')}
              value={t('common.minutes', { count: depositCoversMin })}
            />
            <Divider />
          </>
        )}
        {overageStatus === 'billable' ? (
          <AmountRow isTotal label={describeOverage(billing)} value={amount} />
        ) : (
          <AppText weight="semibold">{describeOverage(billing)}</AppText>
        )}
        <BalanceRows billing={billing} />
      </Stack>
    </Card>
  );
}

function OveragePill({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { overageStatus, overageMinutes, overageCents, overagePaidCents } = billing;
  if (overageStatus === 'cancelled' || overageStatus === 'notBillable') {
    return <Pill label={t('billing.overage.notBilled')} />;
  }
  if (overageCents && overagePaidCents >= overageCents) {
    return <Pill tone="success" label={t('billing.statuses.paid')} />;
  }
  if (billing.invoicedCents > 0 && billing.balanceCents === 0) {
    return <Pill tone="info" label={t('billing.statuses.invoiced')} />;
  }
  if (!hasCoveredTime(billing)) {
    return <Pill label={t('billing.overage.noDeposit')} />;
  }
  if (overageMinutes === 0) {
    return <Pill tone="success" label={t('billing.overage.none')} />;
  }
  return (
    <Pill tone="warning" label={t('billing.statuses.overageDue', { minutes: overageMinutes })} />
  );
}

function TimeBar({ billing, timezone }: { billing: Billing; timezone: string }) {
  const { anesStart, anesEnd, minutes } = billing;
  const extraMinutes = hasCoveredTime(billing) ? billing.overageMinutes : 0;
  const segments = [
    { flex: (minutes ?? 0) - extraMinutes, backgroundColor: colors.brand },
    { flex: extraMinutes, backgroundColor: colors.attention },
  ].filter(({ flex }) => flex > 0);

  return (
    <Stack gap="sm" style={styles.timeBar}>
      <Row gap="xs">
        {segments.map(segment => (
          <View key={segment.backgroundColor} style={[styles.segment, segment]} />
        ))}
      </Row>
      <Row justify="space-between">
        <AppText variant="caption" color="muted">
          {anesStart && formatTime(anesStart, timezone)}
        </AppText>
        <AppText variant="caption" color="muted">
          {anesEnd && formatTime(anesEnd, timezone)}
        </AppText>
      </Row>
    </Stack>
  );
}

function BalanceRows({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { overagePaidCents, invoicedCents, balanceCents } = billing;
  if (balanceCents === null || overagePaidCents + invoicedCents === 0) {
    return null;
  }
  const dueLabel = t(invoicedCents > 0 ? 'billing.leftToBill' : 'billing.stillDue');
  return (
    <>
      {overagePaidCents > 0 && (
        <AmountRow label={t('billing.received')} value={formatMoney(-overagePaidCents)} />
      )}
      {invoicedCents > 0 && (
        <AmountRow label={t('billing.overage.invoiced')} value={formatMoney(-invoicedCents)} />
      )}
      <Divider />
      <AmountRow
        isTotal
        label={balanceCents < 0 ? t('billing.statuses.credit') : dueLabel}
        value={formatMoney(Math.abs(balanceCents))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  timeBar: { paddingTop: spacing.xs },
  segment: { height: 10, minWidth: 10, borderRadius: radii.round },
});
