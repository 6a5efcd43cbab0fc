import { defineConfig } from '@playwright/test';
// Loaded here as an ES module. Through a .js spec it would load as CommonJS, which has no import.meta.
import './dev/stack/paths.mjs';
import { findChromium } from './e2e/support/findChromium.mjs';

const ACCESSIBILITY_SPEC = 'accessibility.spec.js';

/** Seeds the data and signs in the phones that the scenes in dev/screenshots/ start from. */
export const SCENE_SETUP_PROJECT = {
  name: 'scene setup',
  testDir: 'dev/screenshots',
  testMatch: 'scenes.setup.mjs',
};

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  projects: [
    { name: 'features', testIgnore: ACCESSIBILITY_SPEC },
    SCENE_SETUP_PROJECT,
    {
      name: 'accessibility',
      testMatch: ACCESSIBILITY_SPEC,
      dependencies: [SCENE_SETUP_PROJECT.name],
    },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    actionTimeout: 30000,
    launchOptions: {
      // Without a GPU, Chromium's emulation of one is slower than its software renderer.
      args: ['--disable-gpu'],
      executablePath: findChromium(),
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Chicago',
    viewport: { width: 390, height: 844 },
  },
});
