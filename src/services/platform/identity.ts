export const IDENTITY_PROVIDER_NAMES = ['apple', 'google'] as const;

export type IdentityProviderName = (typeof IDENTITY_PROVIDER_NAMES)[number];

export interface IdentityCredential {
  idToken: string;
  nonce?: string;
}

export interface IdentityProvider {
  isAvailable(): Promise<boolean>;
  /** Shows the provider's sheet. Returns null if the user cancels it. */
  requestCredential(): Promise<IdentityCredential | null>;
}
