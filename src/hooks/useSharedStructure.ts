import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

/** Reuses the unchanged parts of the previous value, so that memoized children skip rendering. */
export function useSharedStructure<Value>(value: Value): Value {
  const previousValue = useRef(value);
  const sharedValue = useMemo(() => replaceEqualDeep(previousValue.current, value), [value]);
  useEffect(() => {
    previousValue.current = sharedValue;
  }, [sharedValue]);
  return sharedValue;
}
