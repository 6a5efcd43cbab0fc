// Renders the icons and launch logos of both platforms from assets/logo.svg.
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { findChromium } from '../../e2e/support/findChromium.mjs';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Porchlight/Images.xcassets';
const SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ICON_SIZES = [40, 58, 60, 80, 87, 120, 180, 1024];

// Each variant is CSS for the logo. The system rounds an app icon's corners.
const SQUARE = '#background { rx: 0 }';
const NO_BACKGROUND = '#background { display: none }';
// Android tints these by their alpha channel, so the glow and the glass are removed.
const SILHOUETTE = `${NO_BACKGROUND} #mark circle, #glass { display: none }`;
// A launcher shows the middle 72 dp of a 108 dp layer.
const ADAPTIVE_INSET = '#mark { scale: 0.667; transform-origin: center }';
const NOTIFICATION_SCALE =
  '#mark { scale: 1.36; translate: 0 4.8px; transform-origin: center }';

const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    size: 108,
    css: `${SQUARE} #mark { display: none }`,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    css: NO_BACKGROUND + ADAPTIVE_INSET,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    size: 108,
    css: SILHOUETTE + ADAPTIVE_INSET,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    size: 24,
    css: SILHOUETTE + NOTIFICATION_SCALE,
  },
  { type: 'drawable', name: 'launch_logo', size: 96, css: '' },
];

const images = [
  ...ANDROID_IMAGES.flatMap(({ type, name, size, css }) =>
    Object.entries(SCALE_BY_DENSITY).map(([density, scale]) => ({
      path: `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      size: size * scale,
      css,
    })),
  ),
  ...IOS_ICON_SIZES.map(size => ({
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/icon-${size}.png`,
    size,
    css: SQUARE,
  })),
  ...[192, 288].map(size => ({
    path: `${IOS_DIRECTORY}/LaunchLogo.imageset/logo-${size}.png`,
    size,
    css: '',
  })),
];

const logo = await readFile('assets/logo.svg', 'utf8');
const browser = await chromium.launch({
  executablePath: findChromium(),
});
const page = await browser.newPage();
for (const { path, size, css } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
