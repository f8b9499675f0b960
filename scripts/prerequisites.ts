import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { urlToHttpOptions } from 'node:url';

import { engines } from '../package.json';

import type { DevSettings } from './devSettings';

const MIN_POETRY_VERSION = '2.0';
const DEFAULT_MYSQL_PORT = 3306;
const CONNECT_TIMEOUT_MS = 3000;

/** One line that names a missing prerequisite and its fix, or null when it is met. */
type Problem = string | null;

function isOlderVersion(version: string, minVersion: string): boolean {
  return version.localeCompare(minVersion, 'en', { numeric: true }) < 0;
}

function checkNode(): Problem {
  const minVersion = engines.node.replace('>=', '');
  return isOlderVersion(process.versions.node, minVersion)
    ? `Node ${process.versions.node} is too old. Install Node ${minVersion} or newer.`
    : null;
}

function checkPoetry(): Problem {
  const result = spawnSync('poetry', ['--version', '--no-ansi'], { encoding: 'utf8' });
  const version = result.status === 0 ? result.stdout.match(/\d+(\.\d+)+/)?.[0] : undefined;
  if (!version) {
    return 'Poetry is not installed. Run `pipx install poetry`.';
  }
  return isOlderVersion(version, MIN_POETRY_VERSION)
    ? `Poetry ${version} is too old. Install Poetry ${MIN_POETRY_VERSION} or newer.`
    : null;
}

function checkServerPackages(): Problem {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import tidemark']);
  return result.status === 0
    ? null
    : "The server's packages are not installed. Run `poetry -C server install`.";
}

async function checkMysql(databaseUrl: string): Promise<Problem> {
  if (!URL.canParse(databaseUrl)) {
    return 'DATABASE_URL is not a URL. Use mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE.';
  }
  const address = urlToHttpOptions(new URL(databaseUrl));
  const host = address.hostname || 'localhost';
  const port = Number(address.port ?? DEFAULT_MYSQL_PORT);
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return null;
  } catch {
    return `MySQL is not reachable at ${host}:${port}. Start it, or set DATABASE_URL to its address.`;
  } finally {
    socket.destroy();
  }
}

async function checkPort(host: string, port: number, variableName: string): Promise<Problem> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
    return null;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to a free port.`
      : `Cannot listen on ${host}:${port} (${code}). Change HOST or ${variableName}.`;
  } finally {
    server.close();
  }
}

/** Throws an error with one line for each missing prerequisite of `npm run dev`. */
export async function checkPrerequisites(settings: DevSettings): Promise<void> {
  const problems = [
    checkNode(),
    checkPoetry() ?? checkServerPackages(),
    await checkMysql(settings.databaseUrl),
    await checkPort(settings.host, settings.apiPort, 'PORT'),
    await checkPort(settings.host, settings.metroPort, 'METRO_PORT'),
    await checkPort(settings.host, settings.previewPort, 'PREVIEW_PORT'),
  ].filter(problem => problem !== null);
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
