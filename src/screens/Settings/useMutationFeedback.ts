import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../network/apiError';

/** Returns a function that builds the `mutate` callbacks which report the outcome in a toast. */
export function useMutationFeedback() {
  const showToast = useToast();
  return (successMessage: string) => ({
    onSuccess: () => showToast({ message: successMessage }),
    onError: (error: unknown) => showToast({ message: getErrorMessage(error), isError: true }),
  });
}
