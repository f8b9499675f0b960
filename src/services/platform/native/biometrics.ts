import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import type { Biometrics } from '../biometrics';

import { hasNativeErrorCode } from './nativeError';

const service = 'device-credentials';
const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;

async function readSecret(title: string): Promise<string | null> {
  try {
    const credentials = await Keychain.getGenericPassword({
      service,
      accessControl,
      authenticationPrompt: { title },
    });
    return credentials ? credentials.password : null;
  } catch (error) {
    const { AUTH_INVALIDATED, PASSCODE_NOT_SET } = Keychain.ERROR_CODE;
    if (hasNativeErrorCode(error, AUTH_INVALIDATED, PASSCODE_NOT_SET)) {
      return null;
    }
    throw error;
  }
}

async function removeSecret(): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}

export const biometrics: Biometrics = {
  async getUnlockMethod() {
    if (!(await Keychain.isPasscodeAuthAvailable())) {
      return null;
    }
    switch (await Keychain.getSupportedBiometryType()) {
      case Keychain.BIOMETRY_TYPE.FACE_ID:
        return 'faceId';
      case Keychain.BIOMETRY_TYPE.TOUCH_ID:
        return 'touchId';
      case Keychain.BIOMETRY_TYPE.FINGERPRINT:
      case Keychain.BIOMETRY_TYPE.FACE:
      case Keychain.BIOMETRY_TYPE.IRIS:
        return 'biometrics';
      default:
        return 'passcode';
    }
  },
  hasSecret: () => Keychain.hasGenericPassword({ service }),
  async storeSecret(secret, title) {
    try {
      await Keychain.setGenericPassword(service, secret, {
        service,
        accessControl,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        authenticationPrompt: { title },
      });
      // Android prompts on a write, and iOS only on a read.
      if (Platform.OS === 'ios') {
        await readSecret(title);
      }
    } catch (error) {
      await removeSecret();
      throw error;
    }
  },
  readSecret,
  removeSecret,
};
