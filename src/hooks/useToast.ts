import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

export const ToastContext = createContext<((options: ToastOptions | null) => void) | null>(null);

/** Returns a function that shows a brief confirmation or failure, with haptic feedback. Null hides it. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}
