import { colors, tones } from '../../src/theme';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

// WCAG 2 relative luminance of a #RRGGBB color.
function getLuminance(color) {
  return color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(tones))(
  'tone %s has a contrast ratio of at least 4.5',
  (_name, { foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
      4.5,
    );
  },
);

test.each([
  ['textSecondary', 'page'],
  ['textSecondary', 'primaryTint'],
  ['textInverse', 'gradientEnd'],
  ['textInverse', 'destructive'],
])(
  '%s on %s has a contrast ratio of at least 4.5',
  (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
