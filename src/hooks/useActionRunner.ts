import { useState } from 'react';

import { getErrorMessage } from '../network/apiError';

import { useToast } from './useToast';

/** For requests that take effect at once, outside a form's Save. */
export function useActionRunner() {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  /** Reports the outcome of `request` in a toast, and resolves to whether it succeeded. */
  async function runAction(request: Promise<unknown>, successMessage: string): Promise<boolean> {
    setIsRunning(true);
    try {
      await request;
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
