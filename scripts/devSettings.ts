const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const DEFAULT_DATABASE_URL = 'mysql+pymysql://root@127.0.0.1:3306/tidemark_dev';
const MAX_PORT = 65535;

export interface DevSettings {
  host: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
  databaseUrl: string;
}

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = Number(value || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${variableName}=${value} is not a port. Use a number from 1 to ${MAX_PORT}.`);
  }
  return port;
}

export function readDevSettings(): DevSettings {
  return {
    host: process.env.HOST || LOOPBACK_HOST,
    apiPort: readPort('PORT', 8000),
    metroPort: readPort('METRO_PORT', 8081),
    previewPort: readPort('PREVIEW_PORT', 8082),
    databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  };
}

/** Returns the URL at which this computer reaches a server that listens on `host` and `port`. */
export function buildLocalUrl(host: string, port: number): string {
  const address = WILDCARD_HOSTS.includes(host) ? 'localhost' : host;
  return address.includes(':') ? `http://[${address}]:${port}` : `http://${address}:${port}`;
}
