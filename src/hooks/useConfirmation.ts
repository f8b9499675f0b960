import type { LucideIcon } from 'lucide-react-native';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export const ConfirmationContext = createContext<
  ((options: ConfirmationOptions) => Promise<boolean>) | null
>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation() {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
