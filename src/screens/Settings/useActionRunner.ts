import { useState } from 'react';

import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../network/apiError';

/** For requests that take effect at once, outside a form's Save. */
export function useActionRunner() {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  /** Reports the outcome of `request` in a toast. */
  async function runAction(request: Promise<unknown>, successMessage: string): Promise<void> {
    setIsRunning(true);
    try {
      await request;
      showToast({ message: successMessage });
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
