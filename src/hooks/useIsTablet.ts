import { useWindowDimensions } from 'react-native';

import { sizes } from '../styles/metrics';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
