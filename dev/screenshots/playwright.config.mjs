import { defineConfig } from '@playwright/test';
import baseConfig, { SCENE_SETUP_PROJECT } from '../../playwright.config.mjs';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: '../../e2e/support/globalSetup.mjs',
  outputDir: '../../test-results',
  projects: [
    { ...SCENE_SETUP_PROJECT, testDir: '.' },
    {
      name: 'capture',
      testMatch: 'capture.spec.mjs',
      dependencies: [SCENE_SETUP_PROJECT.name],
      use: { deviceScaleFactor: 2 },
    },
  ],
});
