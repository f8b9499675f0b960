import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { IdentityProvider } from '../identity';

import { hasNativeErrorCode } from './nativeError';

const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId } = Config;

function requireIdToken(idToken: string | null): string {
  if (!idToken) {
    throw new Error('The identity provider returned no idToken');
  }
  return idToken;
}

export const appleIdentity: IdentityProvider = {
  isAvailable: async () => appleAuth.isSupported,
  async requestCredential() {
    try {
      // The library generates the nonce. The token's claim holds its SHA-256 digest.
      const { identityToken, nonce } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      return { idToken: requireIdToken(identityToken), nonce };
    } catch (error) {
      if (hasNativeErrorCode(error, appleAuth.Error.CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};

export const googleIdentity: IdentityProvider = {
  async isAvailable() {
    if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
      return false;
    }
    // It rejects on an Android device without Google Play services.
    return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false);
  },
  async requestCredential() {
    GoogleSignin.configure({ webClientId, iosClientId });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    // Otherwise the SDK reuses this account, with no sheet, for the device's next user.
    await GoogleSignin.signOut();
    return { idToken: requireIdToken(response.data.idToken) };
  },
};
