import {
  type ConsentTextEditorParams,
  ConsentTextEditorScreen,
} from '../../screens/Settings/consents/ConsentTextEditorScreen';
import { ConsentTextsScreen } from '../../screens/Settings/consents/ConsentTextsScreen';
import { AppStack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConsentTexts: undefined;
      ConsentTextEditor: ConsentTextEditorParams;
    }
  }
}

export const intakeScreens = (
  <AppStack.Group>
    <AppStack.Screen name="ConsentTexts" component={ConsentTextsScreen} />
    <AppStack.Screen name="ConsentTextEditor" component={ConsentTextEditorScreen} />
  </AppStack.Group>
);
