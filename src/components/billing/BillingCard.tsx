import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getBalanceDue } from '../../domain/billing/status';
import { describeOverage, formatOverageAmount, getOverageTitle } from '../../domain/billing/text';
import type { Billing } from '../../domain/billing/types';
import { formatMoney } from '../../domain/money';
import type { ScheduledCase } from '../../domain/types';
import { useBilling } from '../../hooks/useBilling';
import { usePermission } from '../../hooks/useCurrentUser';
import { useHasUnsyncedTimes } from '../../hooks/useOutbox';
import { getErrorMessage } from '../../network/apiError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

import { AmountRow } from './AmountRow';
import { BillingStatusPill } from './BillingStatusPill';

interface BillingCardProps {
  scheduledCase: ScheduledCase;
  isOutlined?: boolean;
}

/** Renders nothing for assistants, who see no money. */
export function BillingCard(props: BillingCardProps) {
  return usePermission('managePractice') ? <BillingSummary {...props} /> : null;
}

function BillingSummary({ scheduledCase, isOutlined }: BillingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: appointmentId } = scheduledCase;
  const { data, error } = useBilling(scheduledCase);
  const hasUnsyncedTimes = useHasUnsyncedTimes(appointmentId);
  const billing = hasUnsyncedTimes ? undefined : data;
  const loadingText = error ? getErrorMessage(error) : t('billing.loading');

  return (
    <Card
      title={t('billing.title')}
      isOutlined={isOutlined}
      accessory={billing && <BillingStatusPill scheduledCase={scheduledCase} totals={billing} />}
    >
      {billing ? (
        <SummaryRows billing={billing} />
      ) : (
        <AppText color="muted">
          {hasUnsyncedTimes ? t('billing.notices.unsynced.message') : loadingText}
        </AppText>
      )}
      <Button
        label={t('billing.open')}
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('Billing', { appointmentId })}
      />
    </Card>
  );
}

function SummaryRows({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { depositDueCents, depositPaidCents, overageCents, minutes } = billing;
  const balanceDue = getBalanceDue(billing);
  return (
    <>
      {depositPaidCents > 0 && (
        <AmountRow
          label={t('billing.statuses.depositPaid')}
          value={formatMoney(depositPaidCents)}
        />
      )}
      {depositDueCents > 0 && (
        <AmountRow isTotal label={t('billing.deposit.due')} value={formatMoney(depositDueCents)} />
      )}
      {depositPaidCents === 0 && depositDueCents === 0 && (
        <AmountRow label={t('billing.kinds.deposit')} value={t('billing.deposit.none')} />
      )}
      {minutes !== null && (
        <AmountRow
          isTotal={balanceDue > 0 && balanceDue === overageCents}
          label={getOverageTitle(billing)}
          detail={describeOverage(billing)}
          value={formatOverageAmount(billing)}
        />
      )}
      {balanceDue > 0 && balanceDue !== overageCents && (
        <AmountRow isTotal label={t('billing.stillDue')} value={formatMoney(balanceDue)} />
      )}
    </>
  );
}
