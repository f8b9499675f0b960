import type { Debt, Payment } from '../../domain/billing/types';
import { BillingScreen } from '../../screens/Billing/BillingScreen';
import { BillingEmailScreen } from '../../screens/Billing/forms/BillingEmailScreen';
import { RecordPaymentScreen } from '../../screens/Billing/forms/RecordPaymentScreen';
import { RefundScreen } from '../../screens/Billing/forms/RefundScreen';
import { SendInvoiceScreen } from '../../screens/Billing/forms/SendInvoiceScreen';
import { PaymentSettingsScreen } from '../../screens/Settings/payments/PaymentSettingsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    // A form takes its amounts as parameters, so that a refresh cannot change what the user confirms.
    interface RootParamList {
      Billing: { appointmentId: string };
      RecordPayment: { appointmentId: string; debt: Debt; dueCents: number };
      SendInvoice: { appointmentId: string; dueCents: number };
      Refund: { appointmentId: string; payment: Payment; creditCents: number };
      BillingEmail: { appointmentId: string; subject: 'link' | 'invoice'; subjectId: string };
      PaymentSettings: undefined;
    }
  }
}

export const billingScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Billing" component={BillingScreen} />
    <AppStack.Screen name="RecordPayment" component={RecordPaymentScreen} />
    <AppStack.Screen name="SendInvoice" component={SendInvoiceScreen} />
    <AppStack.Screen name="Refund" component={RefundScreen} />
    <AppStack.Screen name="BillingEmail" component={BillingEmailScreen} />
    <AppStack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
  </AppStack.Group>
);
