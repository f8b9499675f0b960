import {
  createConcurrently,
  LogError,
  Logger,
  LogOutput,
  type ConcurrentlyResult,
} from 'concurrently';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { buildLocalUrl, readDevSettings, type DevSettings } from './devSettings';
import { areDevServersReady } from './devStatus';
import { checkPrerequisites } from './prerequisites';
import { runScript } from './runScript';

const POLL_INTERVAL_MS = 500;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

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
  const logger = new Logger({});
  // The default controllers relay Ctrl-C, and a second SIGINT makes uvicorn abort its shutdown.
  const controllers = [new LogOutput({ logger }), new LogError({ logger })];
  return createConcurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command, env })),
    { controllers, logger, outputStream: process.stdout, prefixColors: ['auto'] },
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

/** Resolves on a stop signal, and rejects if a server exits before one. */
function waitForStopSignal({ commands }: ConcurrentlyResult): Promise<void> {
  return new Promise((resolve, reject) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, resolve);
    }
    for (const { name, close } of commands) {
      close.subscribe(({ exitCode }) => {
        reject(new Error(`The ${name} server exited with ${exitCode}, so all were stopped.`));
      });
    }
  });
}

async function stopServers({ commands, result }: ConcurrentlyResult): Promise<void> {
  for (const command of commands) {
    command.kill('SIGTERM');
  }
  // `result` rejects here, because a signal gives a nonzero exit code.
  await Promise.allSettled([result]);
}

async function superviseServers(servers: ConcurrentlyResult): Promise<void> {
  try {
    await waitForStopSignal(servers);
  } finally {
    await stopServers(servers);
  }
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  const settings = readDevSettings();
  await checkPrerequisites(settings);
  const servers = startServers(settings, options.reset);
  await Promise.all([printAddressesWhenReady(settings, servers), superviseServers(servers)]);
});
