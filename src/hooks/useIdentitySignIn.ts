import { useMutation, useQuery } from '@tanstack/react-query';

import { verifyIdentity } from '../services/api/auth';
import {
  IDENTITY_PROVIDER_NAMES,
  type IdentityCredential,
  type IdentityProviderName,
} from '../services/platform/identity';

import { usePlatform } from './useRuntime';

/** Lists the identity providers that can work on this device and build. */
export function useAvailableProviders() {
  const { identityProviders } = usePlatform();
  return useQuery({
    queryKey: ['identityProviders'],
    async queryFn() {
      const availability = await Promise.all(
        IDENTITY_PROVIDER_NAMES.map(name => identityProviders[name].isAvailable()),
      );
      return IDENTITY_PROVIDER_NAMES.filter((_, index) => availability[index]);
    },
    networkMode: 'always',
    gcTime: 0,
  });
}

export function useRequestCredential() {
  const { identityProviders } = usePlatform();
  return useMutation({
    mutationFn: (provider: IdentityProviderName) => identityProviders[provider].requestCredential(),
  });
}

export function useVerifyCredential() {
  const { getDeviceName } = usePlatform();
  return useMutation({
    mutationFn: async (input: { provider: IdentityProviderName; credential: IdentityCredential }) =>
      verifyIdentity(input.provider, { ...input.credential, deviceName: await getDeviceName() }),
  });
}
