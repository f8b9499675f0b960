import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { readDevSettings } from './devSettings';
import { areDevServersReady } from './devStatus';
import { runCommand, runReactNative } from './runCommand';
import { runScript } from './runScript';

const { ANDROID_HOME } = process.env;
const ADB_PATH = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools', 'adb') : 'adb';

function listAndroidSerials(): string[] {
  const result = spawnSync(ADB_PATH, ['devices'], { encoding: 'utf8' });
  if (result.status !== 0) {
    throw new Error(`Cannot run ${ADB_PATH}. Install the Android SDK and set ANDROID_HOME.`);
  }
  return result.stdout.match(/^\S+(?=\tdevice\b)/gm) ?? [];
}

/** React Native's CLI reverses only Metro's port, and a phone on USB also needs the API's. */
function reverseApiPort(apiPort: number): void {
  for (const serial of listAndroidSerials()) {
    runCommand(ADB_PATH, ['-s', serial, 'reverse', `tcp:${apiPort}`, `tcp:${apiPort}`]);
  }
}

runScript(async () => {
  const [platform, ...extraArgs] = process.argv.slice(2);
  if (platform !== 'ios' && platform !== 'android') {
    throw new Error(`platform=${platform} is neither ios nor android.`);
  }
  const settings = readDevSettings();
  if (!(await areDevServersReady(settings))) {
    throw new Error(
      '`npm run dev` is not running. Start it in another terminal, with the same HOST and ports.',
    );
  }
  if (platform === 'android') {
    reverseApiPort(settings.apiPort);
  }
  runReactNative([
    `run-${platform}`,
    '--no-packager',
    `--port=${settings.metroPort}`,
    ...extraArgs,
  ]);
});
