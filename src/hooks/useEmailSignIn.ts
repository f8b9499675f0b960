import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { v4 as generateId } from 'uuid';

import { isRefusal } from '../network/apiError';
import { requestEmailCode, verifyEmailCode } from '../services/api/auth';

import { usePlatform } from './useRuntime';

/** A mutation that keeps its `requestId` while it repeats an input whose outcome is unknown. */
function useIdempotentMutation<Input, Result>(
  sendInput: (input: Input, requestId: string) => Promise<Result>,
) {
  const attemptRef = useRef<{ input: Input; requestId: string } | null>(null);
  return useMutation({
    mutationFn(input: Input) {
      if (attemptRef.current === null || !shallowEqual(attemptRef.current.input, input)) {
        attemptRef.current = { input, requestId: generateId() };
      }
      return sendInput(input, attemptRef.current.requestId);
    },
    onSettled(_result, error) {
      if (error === null || isRefusal(error)) {
        attemptRef.current = null;
      }
    },
  });
}

export function useRequestCode() {
  return useIdempotentMutation(requestEmailCode);
}

/** Its result opens the app once it is passed to `session.completeSignIn`. */
export function useVerifyCode() {
  const { getDeviceName } = usePlatform();
  return useIdempotentMutation(async (credentials: { email: string; code: string }, requestId) =>
    verifyEmailCode({ ...credentials, requestId, deviceName: await getDeviceName() }),
  );
}
