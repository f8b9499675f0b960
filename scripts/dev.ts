import { concurrently, type ConcurrentlyResult } from 'concurrently';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { buildLocalUrl, readDevSettings, type DevSettings } from './devSettings';
import { areDevServersReady } from './devStatus';
import { checkPrerequisites } from './prerequisites';
import { runScript } from './runScript';

const POLL_INTERVAL_MS = 500;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Starts the servers. When one exits, or on a stop signal, concurrently stops all of them. */
function startServers(settings: DevSettings, shouldReset: boolean): ConcurrentlyResult {
  const env = {
    HOST: settings.host,
    PORT: String(settings.apiPort),
    DATABASE_URL: settings.databaseUrl,
    PYTHONUNBUFFERED: '1',
  };
  const metroCommand = `react-native start --no-interactive --host ${settings.host}`;
  const commands = {
    api: `poetry -C server run python -m dev${shouldReset ? ' --reset' : ''}`,
    metro: `${metroCommand} --port ${settings.metroPort}`,
    preview: `${metroCommand} --port ${settings.previewPort} --config dev/preview/metro.config.js`,
  };
  return concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command, env })),
    { killOthersOn: ['success', 'failure'], padPrefix: true, prefixColors: ['auto'] },
  );
}

function printAddresses({ host, apiPort, previewPort }: DevSettings): void {
  console.log(`
Tidemark is running. Press Ctrl-C to stop it.

  Browser preview  ${buildLocalUrl(host, previewPort)}
  Phone            npm run ios, or npm run android, in a second terminal
  API              ${buildLocalUrl(host, apiPort)}
  Test logins      dev/accounts.json
`);
}

async function printAddressesWhenReady(
  settings: DevSettings,
  { commands }: ConcurrentlyResult,
): Promise<void> {
  while (commands.every(command => command.state === 'started')) {
    if (await areDevServersReady(settings)) {
      printAddresses(settings);
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function waitUntilStopped({ result }: ConcurrentlyResult): Promise<void> {
  let isStopRequested = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      isStopRequested = true;
    });
  }
  // `result` also rejects after a requested stop, because a signal gives a nonzero exit code.
  await Promise.allSettled([result]);
  if (!isStopRequested) {
    throw new Error(
      'A development server exited, so the others were stopped. See its output above.',
    );
  }
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  const settings = readDevSettings();
  await checkPrerequisites(settings);
  const servers = startServers(settings, options.reset);
  await Promise.all([printAddressesWhenReady(settings, servers), waitUntilStopped(servers)]);
});
