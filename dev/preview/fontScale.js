import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '#root :is([dir], [dir] span, input, textarea)';

/**
 * React Native for Web discards `allowFontScaling` and `maxFontSizeMultiplier`, so they are read
 * from the React tree. As on a phone, nested text inherits them.
 */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleNewText(fontScale) {
  // Every size is read before any is written, because nested text can inherit its size.
  const measurements = [
    ...document.querySelectorAll(`${TEXT_SELECTOR}:not([data-font-scale])`),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.dataset.fontScale = scale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Emulates the phone's text size setting until the page reloads. Call it at most once. */
export function setFontScale(fontScale) {
  scaleNewText(fontScale);
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });

  // A browser has no `Dimensions.set`, but each resize event publishes a new `window` object.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
  window.visualViewport.dispatchEvent(new Event('resize'));
}
