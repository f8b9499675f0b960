import { KitEditorScreen, type KitEditorParams } from '../../screens/Kits/KitEditorScreen';
import { KitsScreen } from '../../screens/Kits/KitsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Kits: undefined;
      KitEditor: KitEditorParams;
    }
  }
}

export const kitScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Kits" component={KitsScreen} />
    <AppStack.Screen name="KitEditor" component={KitEditorScreen} />
  </AppStack.Group>
);
