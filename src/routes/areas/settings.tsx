import { OfficeEditorScreen } from '../../screens/Settings/offices/OfficeEditorScreen';
import { OfficesScreen } from '../../screens/Settings/offices/OfficesScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      Offices: undefined;
      OfficeEditor: { officeId?: string } | undefined;
    }
  }
}

export const settingsScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Settings" component={SettingsScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Offices" component={OfficesScreen} />
    <AppStack.Screen name="OfficeEditor" component={OfficeEditorScreen} />
  </AppStack.Group>
);
