import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { findFailedCharge, getBalanceDue, getPaymentStatus } from '../../domain/billing/status';
import { formatCard } from '../../domain/billing/text';
import { formatMoney } from '../../domain/money';
import { useHasUnsyncedTimes } from '../../hooks/useOutbox';
import { useStoreDispatch } from '../../hooks/useStore';
import { paymentsActions } from '../../shared/redux/paymentsSlice';
import type { en } from '../../translations/en';

import type { BillingView } from './billingView';
import { useCanBillOverage } from './useMainAction';

function useNoticeText() {
  const { t } = useTranslation();
  return (name: keyof typeof en.billing.notices, { card = '', amount = '' } = {}) => ({
    title: t(`billing.notices.${name}.title`, { card, amount }),
    message: t(`billing.notices.${name}.message`),
  });
}

export function BillingNotices(view: BillingView) {
  const getText = useNoticeText();
  if (view.activity === 'unconfirmed') {
    const isCharge = view.billing.payments.some(
      payment => getPaymentStatus(payment) === 'checking' && !payment.refundedPaymentId,
    );
    return (
      <Banner
        icon={CircleQuestionMark}
        {...getText(isCharge ? 'unconfirmedCharge' : 'unconfirmed')}
      />
    );
  }
  return (
    <>
      <FailureNotice {...view} />
      <BalanceNotice {...view} />
    </>
  );
}

function FailureNotice({ scheduledCase, billing, activity }: BillingView) {
  const { t } = useTranslation();
  const getText = useNoticeText();
  const dispatch = useStoreDispatch();
  const charge = findFailedCharge(billing);

  if (activity === 'lost') {
    const dismissNotice = () => dispatch(paymentsActions.attemptCleared(scheduledCase.id));
    return (
      <Banner
        tone="danger"
        {...getText('lost')}
        action={
          <IconButton
            icon={X}
            color="danger"
            label={t('billing.dismiss')}
            onPress={dismissNotice}
          />
        }
      />
    );
  }
  if (charge && activity === 'idle') {
    const name = charge.failure === 'declined' ? 'declined' : 'notCharged';
    return <Banner tone="danger" {...getText(name, { card: formatCard(charge) })} />;
  }
  return null;
}

function BalanceNotice({ scheduledCase, billing }: BillingView) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getText = useNoticeText();
  const canBillOverage = useCanBillOverage();
  const hasUnsyncedTimes = useHasUnsyncedTimes(scheduledCase.id);
  const { overageStatus, balanceCents, invoicedCents } = billing;

  if (hasUnsyncedTimes) {
    return <Banner icon={CloudOff} {...getText('unsynced')} />;
  }
  if (overageStatus === 'rateMissing') {
    const openRates = () => navigation.navigate('Rates');
    return (
      <Banner
        {...getText('rateMissing')}
        action={
          <Button
            label={t('billing.overage.setRate')}
            variant="warning"
            isCompact
            onPress={openRates}
          />
        }
      />
    );
  }
  if (balanceCents !== null && balanceCents < 0) {
    const values = { amount: formatMoney(-balanceCents) };
    return invoicedCents > 0 ? (
      <Banner {...getText('invoiceTooHigh', values)} />
    ) : (
      <Banner tone="info" icon={Info} {...getText('credit', values)} />
    );
  }
  if (getBalanceDue(billing) > 0 && !canBillOverage) {
    return <Banner tone="info" icon={Info} {...getText('providerOnly')} />;
  }
  return null;
}
