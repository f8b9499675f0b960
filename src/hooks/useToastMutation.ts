import type { QueryKey } from '@tanstack/react-query';

import { useActionRunner } from './useActionRunner';
import { useInvalidatingMutation } from './useInvalidatingMutation';

/** A mutation that shows its outcome as a toast. `runMutation` resolves to whether it succeeded. */
export function useToastMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  queryKey: QueryKey,
  successMessage: string,
) {
  const { runAction } = useActionRunner();
  const { mutateAsync, isPending, variables } = useInvalidatingMutation(mutationFn, queryKey);

  function runMutation(newVariables: Variables): Promise<boolean> {
    return runAction(mutateAsync(newVariables), successMessage);
  }

  return { runMutation, isPending, variables };
}
