import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/baseConfig';
import { VIEWPORTS } from './support/environment';

export default defineConfig(createBaseConfig({ isSeeded: true }), {
  testDir: 'screenshots',
  timeout: 300_000,
  // Two workers that sign in to one seeded account at once replace each other's code.
  retries: 1,
  projects: Object.values(VIEWPORTS).map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
