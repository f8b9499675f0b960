import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
    }
  }
}

export const settingsScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Settings" component={SettingsScreen} options={TAB_SCREEN_OPTIONS} />
  </AppStack.Group>
);
