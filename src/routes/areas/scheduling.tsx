import { CalendarScreen } from '../../screens/Calendar/CalendarScreen';
import { PatientsScreen } from '../../screens/Patients/PatientsScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: undefined;
      Patients: undefined;
    }
  }
}

export const schedulingScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Calendar" component={CalendarScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Patients" component={PatientsScreen} options={TAB_SCREEN_OPTIONS} />
  </AppStack.Group>
);
