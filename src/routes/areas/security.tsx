import { AuditLogScreen } from '../../screens/AuditLog/AuditLogScreen';
import { DevicesScreen } from '../../screens/Devices/DevicesScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Devices: undefined;
      AuditLog: undefined;
    }
  }
}

export const securityScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Devices" component={DevicesScreen} />
    <AppStack.Screen name="AuditLog" component={AuditLogScreen} />
  </AppStack.Group>
);
