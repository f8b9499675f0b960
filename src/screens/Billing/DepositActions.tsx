import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Stack } from '../../components/common/Layout';
import { findDepositLink } from '../../domain/billing/status';
import { collectDeposit } from '../../services/api/billing';

import type { BillingView } from './billingView';
import { useGatewayAction } from './useGatewayAction';

interface DepositActionsProps extends BillingView {
  onOpenPayment: (paymentId: string) => void;
  isInCard?: boolean;
}

export function DepositActions({
  scheduledCase,
  billing,
  activity,
  onOpenPayment,
  isInCard,
}: DepositActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: appointmentId } = scheduledCase;
  const { depositDueCents: dueCents, hasGateway } = billing;
  const runGatewayAction = useGatewayAction(appointmentId);
  const openLink = findDepositLink(billing);
  const mainVariant = isInCard ? 'tinted' : 'primary';

  async function showLink() {
    const link =
      openLink ??
      (await runGatewayAction(attempt =>
        collectDeposit(appointmentId, { ...attempt, method: 'link', amountCents: dueCents }),
      ));
    if (link) {
      onOpenPayment(link.id);
    }
  }

  return (
    <Stack gap="sm">
      {hasGateway && (
        <Button
          label={t(openLink ? 'billing.link.show' : 'billing.link.create')}
          icon={QrCodeIcon}
          variant={mainVariant}
          isCompact={isInCard}
          isLoading={activity === 'sending'}
          onPress={showLink}
        />
      )}
      <Button
        label={t('billing.deposit.record')}
        variant={hasGateway ? 'outline' : mainVariant}
        isCompact={isInCard}
        isDisabled={activity === 'sending'}
        onPress={() =>
          navigation.navigate('RecordPayment', {
            appointmentId,
            debt: { kind: 'deposit' },
            dueCents,
          })
        }
      />
    </Stack>
  );
}
