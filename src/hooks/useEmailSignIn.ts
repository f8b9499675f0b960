import { useMutation } from '@tanstack/react-query';

import { useRuntime } from './useRuntime';
import { requestEmailCode, verifyEmailCode } from '../services/api/auth';

export function useRequestCode() {
  return useMutation({ mutationFn: requestEmailCode });
}

export function useVerifyCode() {
  const { platform, session } = useRuntime();
  return useMutation({
    async mutationFn(credentials: { email: string; code: string }) {
      const deviceName = await platform.getDeviceName();
      await session.completeSignIn(await verifyEmailCode({ ...credentials, deviceName }));
    },
  });
}
