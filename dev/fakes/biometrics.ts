import type { Biometrics, UnlockMethod } from '../../src/services/platform/biometrics';
import type { KeyValueStorage } from '../../src/services/platform/storage';

const SECRET_KEY = 'secret';

interface FakeBiometrics extends Biometrics {
  /** Null stands for a device with no passcode. */
  unlockMethod: UnlockMethod | null;
  promptCount: number;
  /** Stands for the user at the prompt, who fails it by rejecting. */
  answerPrompt(): Promise<void>;
}

/** Has Face ID and passes every prompt, until its properties are changed. */
export function createFakeBiometrics(storage: KeyValueStorage): FakeBiometrics {
  function showPrompt(): Promise<void> {
    biometrics.promptCount += 1;
    return biometrics.answerPrompt();
  }

  const biometrics: FakeBiometrics = {
    unlockMethod: 'faceId',
    promptCount: 0,
    answerPrompt: () => Promise.resolve(),
    getUnlockMethod: async () => biometrics.unlockMethod,
    hasSecret: async () => (await storage.getItem(SECRET_KEY)) !== null,
    storeSecret: secret => showPrompt().then(() => storage.setItem(SECRET_KEY, secret)),
    readSecret: () => showPrompt().then(() => storage.getItem(SECRET_KEY)),
    removeSecret: () => storage.removeItem(SECRET_KEY),
  };
  return biometrics;
}
