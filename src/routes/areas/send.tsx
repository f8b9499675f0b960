import { SendChartScreen } from '../../screens/SendChart/SendChartScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SendChart: { chartId: string };
    }
  }
}

export const sendScreens = (
  <AppStack.Group>
    <AppStack.Screen name="SendChart" component={SendChartScreen} />
  </AppStack.Group>
);
