import { useQuery } from '@tanstack/react-query';

import { usePlatform } from './useRuntime';

/** Reads again on each return to the app, because the user may have just set a passcode. */
export function useUnlockMethod() {
  const { biometrics } = usePlatform();
  return useQuery({
    queryKey: ['unlockMethod'],
    queryFn: () => biometrics.getUnlockMethod(),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
}
