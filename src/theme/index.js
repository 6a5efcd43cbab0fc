export { authColors, colors, tones } from './colors';
export { radii, shadows, sizes, spacing } from './layout';
export { navigationTheme } from './navigationTheme';
export { COMPACT_MAX_FONT_SCALE, fonts, typography } from './typography';
