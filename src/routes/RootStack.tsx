import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIntakePreload, useIntakeRefusalToast } from '../hooks/useIntake';
import { useOfflinePreload } from '../hooks/useOfflinePreload';
import { useRuntime } from '../hooks/useRuntime';
import { useSubstanceDraftSync } from '../hooks/useSubstances';

import { ActiveCaseTasks } from './ActiveCaseTasks';
import { billingScreens } from './areas/billing';
import { chartScreens } from './areas/chart';
import { considerationScreens } from './areas/considerations';
import { intakeScreens } from './areas/intake';
import { kitScreens } from './areas/kits';
import { productionScreens } from './areas/production';
import { schedulingScreens } from './areas/scheduling';
import { securityScreens } from './areas/security';
import { sendScreens } from './areas/send';
import { settingsScreens } from './areas/settings';
import { substanceScreens } from './areas/substances';
import { AppStack } from './stack';

/** Each screen hosts its own sheets, so they stay behind when another screen is pushed. */
function renderScreenLayout({ children }: { children: ReactNode }) {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
}

/** Work that runs on every screen. It is a component so that its updates re-render nothing else. */
function BackgroundTasks() {
  useOfflinePreload();
  useIntakePreload();
  useIntakeRefusalToast();
  useSubstanceDraftSync();
  return null;
}

export function RootStack() {
  const { autoLock } = useRuntime();
  const navigation = useNavigationContainerRef();

  return (
    // A screen reader navigates without touch events.
    <NavigationContainer ref={navigation} onStateChange={() => autoLock.recordActivity()}>
      <BackgroundTasks />
      <ActiveCaseTasks navigation={navigation} />
      <AppStack.Navigator
        initialRouteName="Calendar"
        screenOptions={{ headerShown: false, title: 'Tidemark' }}
        screenLayout={renderScreenLayout}
      >
        {schedulingScreens}
        {chartScreens}
        {sendScreens}
        {settingsScreens}
        {kitScreens}
        {securityScreens}
        {intakeScreens}
        {considerationScreens}
        {billingScreens}
        {productionScreens}
        {substanceScreens}
      </AppStack.Navigator>
    </NavigationContainer>
  );
}
