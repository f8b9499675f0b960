import { createNativeStackNavigator } from '@react-navigation/native-stack';

type RootStackParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** Each file in ./areas adds its screens here, and their parameters to `ReactNavigation.RootParamList`. */
export const AppStack = createNativeStackNavigator<RootStackParams>();

export const TAB_SCREEN_OPTIONS = { animation: 'none' } as const;
