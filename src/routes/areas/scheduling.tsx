import {
  type AppointmentEditorParams,
  AppointmentEditorScreen,
} from '../../screens/AppointmentEditor/AppointmentEditorScreen';
import { CalendarScreen } from '../../screens/Calendar/CalendarScreen';
import { PatientScreen } from '../../screens/Patient/PatientScreen';
import {
  type PatientEditorParams,
  PatientEditorScreen,
} from '../../screens/PatientEditor/PatientEditorScreen';
import { PatientsScreen } from '../../screens/Patients/PatientsScreen';
import { AppStack, TAB_SCREEN_OPTIONS } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: undefined;
      Patients: undefined;
      Patient: { patientId: string };
      PatientEditor: PatientEditorParams;
      AppointmentEditor: AppointmentEditorParams;
    }
  }
}

export const schedulingScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Calendar" component={CalendarScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Patients" component={PatientsScreen} options={TAB_SCREEN_OPTIONS} />
    <AppStack.Screen name="Patient" component={PatientScreen} />
    <AppStack.Screen name="PatientEditor" component={PatientEditorScreen} />
    <AppStack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
  </AppStack.Group>
);
