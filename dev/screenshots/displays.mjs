const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

/** In capture order. Text scaling is last, because it lasts until the page reloads. */
export const DISPLAYS = [
  { name: '390x844', ...PHONE },
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: 'large-text', ...PHONE, fontScale: 2 },
];

/** Shows all of a screen that scrolls. */
export const TALL_DISPLAY = { name: 'tall', ...PHONE, height: 2600 };

/** Returns a function that gives `page` the size, safe-area insets and text size of a display. */
export async function createDisplayEmulator(page) {
  const session = await page.context().newCDPSession(page);

  return async function emulateDisplay({ width, height, insets, fontScale }) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    if (fontScale) {
      await page.evaluate(
        scale => window.porchlightDisplay.setFontScale(scale),
        fontScale,
      );
    }
  };
}

/** Draws the status bar's clock and the home indicator, which show whether content stays clear of them. */
export const SYSTEM_BARS_STYLE = `
  body::before, body::after { position: fixed; z-index: 1; mix-blend-mode: difference; }
  body::before {
    content: '2:30'; top: 0; left: 9%; color: white;
    font: min(15px, env(safe-area-inset-top) - 8px) / env(safe-area-inset-top) Manrope-Bold;
  }
  body::after {
    content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px;
    height: min(5px, env(safe-area-inset-bottom)); border-radius: 3px; background: white;
  }`;
