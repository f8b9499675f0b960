import type { QueryKey } from '@tanstack/react-query';

import { useInvalidatingMutation } from './useInvalidatingMutation';
import { useToast } from './useToast';
import { getErrorMessage } from '../network/apiError';

/** A mutation that shows its outcome as a toast. `runMutation` resolves to whether it succeeded. */
export function useToastMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  queryKey: QueryKey,
  successMessage: string,
) {
  const showToast = useToast();
  const { mutateAsync, isPending, variables } = useInvalidatingMutation(mutationFn, queryKey);

  async function runMutation(newVariables: Variables): Promise<boolean> {
    try {
      await mutateAsync(newVariables);
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return false;
    }
  }

  return { runMutation, isPending, variables };
}
