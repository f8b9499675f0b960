import { test as base, expect, type Page } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import type { Role } from '../../src/domain/types';

import { AppDriver } from './AppDriver';
import { Practice } from './Practice';

interface Fixtures {
  app: AppDriver;
  /** Another device, with its own storage. */
  secondApp: AppDriver;
  practice: Practice;
}

/** Fails the test if the app throws an uncaught error. */
async function provideApp(page: Page, provide: (app: AppDriver) => Promise<void>): Promise<void> {
  const uncaughtErrors: string[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
  await provide(new AppDriver(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  app: ({ page }, provide) => provideApp(page, provide),
  async secondApp({ browser }, provide) {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provide);
    await context.close();
  },
  practice: async ({}, provide) => provide(await Practice.create()),
});

/** Returns the email of a seeded user. Only screenshots run on the seed. */
export function getSeededEmail(role: Role): string {
  return accounts.find(account => account.role === role)?.email ?? '';
}

export { expect };
