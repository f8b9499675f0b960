import { v4 as generateId } from 'uuid';

import { sendRequest } from '../../src/network/httpClient';
import type { IdentityProvider, IdentityProviderName } from '../../src/services/platform/identity';
import accounts from '../accounts.json';

interface FakeIdentityProvider extends IdentityProvider {
  /** The account that the user picks in the provider's sheet. Null cancels the sheet. */
  email: string | null;
}

/** Gets its tokens from the dev server, which signs them with keys that only it trusts. */
export function createFakeIdentityProvider(provider: IdentityProviderName): FakeIdentityProvider {
  const identityProvider: FakeIdentityProvider = {
    email: accounts[0]?.email ?? null,
    isAvailable: async () => true,
    async requestCredential() {
      const { email } = identityProvider;
      if (email === null) {
        return null;
      }
      // Of the two native libraries, only Apple's sends a nonce.
      const nonce = provider === 'apple' ? generateId() : undefined;
      const { idToken } = await sendRequest<{ idToken: string }>({
        method: 'post',
        url: '/dev/identity-tokens',
        data: { provider, email, nonce },
      });
      return { idToken, nonce };
    },
  };
  return identityProvider;
}
