import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';

/** A mutation that resolves once the active queries under `queryKeys` show its result. */
export function useInvalidatingMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  ...queryKeys: QueryKey[]
) {
  const queryClient = useQueryClient();
  const invalidateQueries = () =>
    Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));

  return useMutation({
    mutationFn,
    onSuccess: invalidateQueries,
    // A failed request may still have had an effect. Its error does not wait for the refetch.
    onError() {
      void invalidateQueries();
    },
  });
}
