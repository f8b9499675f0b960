import { PaymentSettingsScreen } from '../../screens/Settings/payments/PaymentSettingsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PaymentSettings: undefined;
    }
  }
}

export const billingScreens = (
  <AppStack.Group>
    <AppStack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
  </AppStack.Group>
);
