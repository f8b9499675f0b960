import { KitsScreen } from '../../screens/Kits/KitsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Kits: undefined;
    }
  }
}

export const kitScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Kits" component={KitsScreen} />
  </AppStack.Group>
);
