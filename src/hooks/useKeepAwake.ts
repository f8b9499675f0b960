import { useEffect } from 'react';

import { usePlatform } from './useRuntime';

export function useKeepAwake(isEnabled: boolean): void {
  const { setKeepAwake } = usePlatform();

  useEffect(() => {
    if (isEnabled) {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }
  }, [isEnabled, setKeepAwake]);
}
