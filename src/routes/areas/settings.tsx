import { DrugEditorScreen } from '../../screens/Settings/drugs/DrugEditorScreen';
import { DrugListScreen } from '../../screens/Settings/drugs/DrugListScreen';
import { OfficeEditorScreen } from '../../screens/Settings/offices/OfficeEditorScreen';
import { OfficesScreen } from '../../screens/Settings/offices/OfficesScreen';
import { PracticeDetailsScreen } from '../../screens/Settings/practice/PracticeDetailsScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { AccountScreen } from '../../screens/Settings/staff/AccountScreen';
import { StaffEditorScreen } from '../../screens/Settings/staff/StaffEditorScreen';
import { StaffScreen } from '../../screens/Settings/staff/StaffScreen';
import { TemplateEditorScreen } from '../../screens/Settings/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/Settings/templates/TemplatesScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      Offices: undefined;
      OfficeEditor: { officeId?: string } | undefined;
      Account: undefined;
      PracticeDetails: undefined;
      Staff: undefined;
      StaffEditor: { userId?: string } | undefined;
      Templates: undefined;
      TemplateEditor: { templateId?: string } | undefined;
      DrugList: undefined;
      DrugEditor: { drugId?: string } | undefined;
    }
  }
}

export const settingsScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Settings" component={SettingsScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Offices" component={OfficesScreen} />
    <AppStack.Screen name="OfficeEditor" component={OfficeEditorScreen} />
    <AppStack.Screen name="Account" component={AccountScreen} />
    <AppStack.Screen name="PracticeDetails" component={PracticeDetailsScreen} />
    <AppStack.Screen name="Staff" component={StaffScreen} />
    <AppStack.Screen name="StaffEditor" component={StaffEditorScreen} />
    <AppStack.Screen name="Templates" component={TemplatesScreen} />
    <AppStack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
    <AppStack.Screen name="DrugList" component={DrugListScreen} />
    <AppStack.Screen name="DrugEditor" component={DrugEditorScreen} />
  </AppStack.Group>
);
