import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/baseConfig';

export default defineConfig(createBaseConfig({ isSeeded: false }), { testDir: 'flows' });
