import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ScreenFooter } from '../../components/common/Screen';

import type { BillingView } from './billingView';
import { DepositActions } from './DepositActions';
import { OverageActions } from './OverageActions';
import { useMainAction } from './useMainAction';

export function BillingFooter(props: BillingView & { onOpenPayment: (paymentId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAboveChart = useNavigationState(
    ({ routes }) => routes[routes.length - 2]?.name === 'Chart',
  );
  const mainAction = useMainAction(props);

  return (
    <ScreenFooter>
      {mainAction === 'overage' && <OverageActions {...props} />}
      {mainAction === 'deposit' && <DepositActions {...props} />}
      {mainAction === null && (
        <Button
          label={t(isAboveChart ? 'billing.backToChart' : 'common.done')}
          variant="outline"
          onPress={navigation.goBack}
        />
      )}
    </ScreenFooter>
  );
}
