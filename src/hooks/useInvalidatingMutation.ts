import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';

/** A mutation that refetches `queryKeys` afterwards. A failed one does too, since it may have had an effect. */
export function useInvalidatingMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  ...queryKeys: QueryKey[]
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled() {
      for (const queryKey of queryKeys) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
