import path from 'node:path';
import { test } from '../../e2e/support/fixtures.mjs';
import { PROJECT_DIRECTORY } from '../stack/paths.mjs';
import { createPhone } from './createPhone.mjs';
import {
  createDisplayEmulator,
  DISPLAYS,
  SYSTEM_BARS_STYLE,
  TALL_DISPLAY,
} from './displays.mjs';
import { SCENES, SCROLLING_SCENE_NAMES } from './scenes/index.mjs';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

for (const [sceneName, showScene] of Object.entries(SCENES)) {
  const displays = SCROLLING_SCENE_NAMES.includes(sceneName)
    ? [TALL_DISPLAY, ...DISPLAYS]
    : DISPLAYS;

  test(sceneName, async ({ page }) => {
    const phone = await createPhone(page);
    const emulateDisplay = await createDisplayEmulator(page);
    await emulateDisplay(DISPLAYS[0]);
    await showScene(phone);

    for (const display of displays) {
      await emulateDisplay(display);
      await phone.waitUntilIdle();
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, display.name, `${sceneName}.png`),
        style: SYSTEM_BARS_STYLE,
      });
    }
  });
}
