import { SubstanceLogScreen } from '../../screens/Substances/SubstanceLogScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SubstanceLog: undefined;
    }
  }
}

export const substanceScreens = (
  <AppStack.Group>
    <AppStack.Screen name="SubstanceLog" component={SubstanceLogScreen} />
  </AppStack.Group>
);
