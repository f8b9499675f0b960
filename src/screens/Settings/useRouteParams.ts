import { type RouteProp, useRoute } from '@react-navigation/native';

type ParamList = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

/** For a screen whose parameters are optional, which `StaticScreenProps` cannot type. */
export function useRouteParams<Name extends keyof ParamList>() {
  return useRoute<RouteProp<ParamList, Name>>().params;
}
