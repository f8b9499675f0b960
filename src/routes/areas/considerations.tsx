import { ConsiderationsScreen } from '../../screens/Considerations/ConsiderationsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Considerations: undefined;
    }
  }
}

export const considerationScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Considerations" component={ConsiderationsScreen} />
  </AppStack.Group>
);
