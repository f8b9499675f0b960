import type { ScheduledCase } from '../../domain/types';
import {
  type BulletEditorParams,
  BulletEditorScreen,
} from '../../screens/Considerations/BulletEditorScreen';
import { ConsiderationsScreen } from '../../screens/Considerations/ConsiderationsScreen';
import {
  type MedicationEditorParams,
  MedicationEditorScreen,
} from '../../screens/Considerations/MedicationEditorScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Considerations: { scheduledCase: ScheduledCase };
      ConsiderationBulletEditor: BulletEditorParams;
      ConsiderationMedicationEditor: MedicationEditorParams;
    }
  }
}

export const considerationScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Considerations" component={ConsiderationsScreen} />
    <AppStack.Screen name="ConsiderationBulletEditor" component={BulletEditorScreen} />
    <AppStack.Screen name="ConsiderationMedicationEditor" component={MedicationEditorScreen} />
  </AppStack.Group>
);
