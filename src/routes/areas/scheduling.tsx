import { CalendarScreen } from '../../screens/Calendar/CalendarScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: undefined;
      Settings: undefined;
    }
  }
}

export const schedulingScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Calendar" component={CalendarScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Settings" component={SettingsScreen} options={TAB_SCREEN_OPTIONS} />
  </AppStack.Group>
);
