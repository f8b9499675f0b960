import { type ChartParams, ChartScreen } from '../../screens/Chart/ChartScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Chart: ChartParams;
    }
  }
}

export const chartScreens = (
  <AppStack.Group>
    {/* The back swipe would conflict with the swipe between stages. */}
    <AppStack.Screen
      name="Chart"
      component={ChartScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
  </AppStack.Group>
);
