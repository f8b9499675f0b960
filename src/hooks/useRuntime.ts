import { createContext } from 'react';

import type { DevicePlatform } from '../services/platform';
import type { Runtime } from '../services/runtime';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function usePlatform(): DevicePlatform {
  return useRuntime().platform;
}
