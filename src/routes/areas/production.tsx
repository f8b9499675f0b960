import { ProductionScreen } from '../../screens/Production/ProductionScreen';
import { PayerEditorScreen } from '../../screens/Settings/rates/PayerEditorScreen';
import { RatesScreen } from '../../screens/Settings/rates/RatesScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Production: undefined;
      Rates: undefined;
      PayerEditor: { payerId?: string };
    }
  }
}

export const productionScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Production" component={ProductionScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Rates" component={RatesScreen} />
    <AppStack.Screen name="PayerEditor" component={PayerEditorScreen} />
  </AppStack.Group>
);
