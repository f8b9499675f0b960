import { ChartsScreen } from '../../screens/Charts/ChartsScreen';
import { SendChartScreen } from '../../screens/SendChart/SendChartScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Charts: undefined;
      SendChart: { chartId: string };
    }
  }
}

export const sendScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Charts" component={ChartsScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="SendChart" component={SendChartScreen} />
  </AppStack.Group>
);
