import { ConsentTextsScreen } from '../../screens/Settings/consents/ConsentTextsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConsentTexts: undefined;
    }
  }
}

export const intakeScreens = (
  <AppStack.Group>
    <AppStack.Screen name="ConsentTexts" component={ConsentTextsScreen} />
  </AppStack.Group>
);
