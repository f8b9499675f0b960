import type { AppDriver } from './AppDriver';

/** Runs `script` on the preview's `fakePlatform`, and returns its value. */
export function runOnDevice(app: AppDriver, script: string): Promise<unknown> {
  return app.page.evaluate(`fakePlatform.${script}`);
}

/** Moves the device's clock past the idle timeout, and waits for the lock. Needs `clock.install()`. */
export async function waitForIdleLock(app: AppDriver): Promise<void> {
  await app.page.clock.fastForward('16:00');
  await app.getText('Tidemark is locked').waitFor();
}
