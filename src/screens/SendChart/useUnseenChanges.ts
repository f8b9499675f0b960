import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Chart } from '../../domain/chart/types';
import { usePendingEntries } from '../../hooks/useOutbox';

/** True once another device changes the chart during an open review, until the screen loses focus. */
export function useUnseenChanges({ id, version }: Chart, isReviewLoaded: boolean): boolean {
  const isFocused = useIsFocused();
  const hasPendingEntries = usePendingEntries(id).length > 0;
  const [seenVersion, setSeenVersion] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused || hasPendingEntries) {
      setSeenVersion(null);
    } else if (isReviewLoaded) {
      setSeenVersion(current => current ?? version);
    }
  }, [hasPendingEntries, isFocused, isReviewLoaded, version]);

  return seenVersion !== null && seenVersion !== version;
}
