import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { API_PORT, API_URL, DATABASE_URL, PREVIEW_URL, VIEWPORTS } from './environment';
import { MORNING_TIMEZONE } from './times';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 420_000;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    console.error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executablePath;
}

/** Runs the dev server on a database of its own, the preview bundle, and the system's Chromium. */
export function createBaseConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  const serverOptions = {
    cwd: ROOT_DIRECTORY,
    timeout: STARTUP_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  } as const;
  return {
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    forbidOnly: !!process.env.CI,
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    timeout: 150_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: VIEWPORTS.phone,
      timezoneId: MORNING_TIMEZONE,
      // Chromium treats a page that was loaded during `setOffline` as public, and would block its API calls.
      permissions: ['local-network-access'],
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    },
    webServer: [
      {
        ...serverOptions,
        command: `poetry -C server run python -m dev --reset ${isSeeded ? '' : '--no-seed'}`,
        url: `${API_URL}/health`,
        env: { DATABASE_URL, HOST: '127.0.0.1', PORT: String(API_PORT), TZ: MORNING_TIMEZONE },
      },
      { ...serverOptions, command: 'npx tsx e2e/support/servePreview.ts', url: PREVIEW_URL },
    ],
  };
}
