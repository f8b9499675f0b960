import type { LocalDate } from '../../domain/dates';
import { AddendaScreen } from '../../screens/Addenda/AddendaScreen';
import { AddendumFormScreen } from '../../screens/Addenda/AddendumFormScreen';
import { ChartHistoryScreen } from '../../screens/ChartHistory/ChartHistoryScreen';
import { ChartsScreen } from '../../screens/Charts/ChartsScreen';
import { SendAllScreen } from '../../screens/SendAll/SendAllScreen';
import { SendChartScreen } from '../../screens/SendChart/SendChartScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Charts: undefined;
      SendChart: { chartId: string };
      SendAll: { date: LocalDate };
      ChartHistory: { chartId: string };
      Addenda: { chartId: string };
      AddendumForm: { chartId: string };
    }
  }
}

export const sendScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Charts" component={ChartsScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="SendChart" component={SendChartScreen} />
    <AppStack.Screen name="SendAll" component={SendAllScreen} />
    <AppStack.Screen name="ChartHistory" component={ChartHistoryScreen} />
    <AppStack.Screen name="Addenda" component={AddendaScreen} />
    <AppStack.Screen name="AddendumForm" component={AddendumFormScreen} />
  </AppStack.Group>
);
