import * as Keychain from 'react-native-keychain';

import type { Biometrics } from '../biometrics';

const service = 'device-credentials';
const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;

export const biometrics: Biometrics = {
  hasSecret: () => Keychain.hasGenericPassword({ service }),
  async storeSecret(secret, title) {
    await Keychain.setGenericPassword(service, secret, {
      service,
      accessControl,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      authenticationPrompt: { title },
    });
  },
  async readSecret(title) {
    const credentials = await Keychain.getGenericPassword({
      service,
      accessControl,
      authenticationPrompt: { title },
    });
    return credentials ? credentials.password : null;
  },
  async removeSecret() {
    await Keychain.resetGenericPassword({ service });
  },
};
