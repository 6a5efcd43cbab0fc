export const colors = {
  primary: '#004AC6',
  primaryTint: '#E7EEFE',
  gradientStart: '#003A9B',
  gradientEnd: '#0F6FD6',

  page: '#F1F5F9',
  surface: '#FFFFFF',
  field: '#F8FAFC',
  divider: '#E2E8F0',
  fieldBorder: '#7C8AA0',

  text: '#0F172A',
  textSecondary: '#526071',
  textInverse: '#FFFFFF',

  success: '#15803D',
  warning: '#92400E',
  error: '#B91C1C',
  destructive: '#DC2626',

  backdrop: 'rgba(15, 23, 42, 0.5)',
  transparent: 'transparent',

  // Tracks, rules and fills on the gradient or the canvas. Not for text.
  inverseMuted: 'rgba(255, 255, 255, 0.35)',
  inverseSubtle: 'rgba(255, 255, 255, 0.14)',

  // The scanner and the document viewer.
  canvas: '#000000',
  canvasSurface: '#1E293B',
  canvasControl: 'rgba(30, 41, 59, 0.85)',
  canvasScrim: 'rgba(0, 0, 0, 0.55)',

  lantern: '#FFC247',
  lanternGlow: '#FFE7A8',
};

export const authColors = {
  gradient: ['#FFFFFF', '#EFF4FE', '#DCE8FB'],
  rightCircle: '#A8C6F8',
  bottomCircle: '#C3D8FB',
};

/** Text and icon colors with their tints. Each pair has a contrast ratio of at least 4.5. */
export const tones = {
  primary: { foreground: colors.primary, background: colors.primaryTint },
  neutral: { foreground: '#475569', background: '#E2E8F0' },
  success: { foreground: colors.success, background: '#DCFCE7' },
  warning: { foreground: colors.warning, background: '#FEF3C7' },
  error: { foreground: colors.error, background: '#FEE2E2' },
  blue: { foreground: '#1D4ED8', background: '#DBEAFE' },
  violet: { foreground: '#6D28D9', background: '#EDE9FE' },
  teal: { foreground: '#0F766E', background: '#CCFBF1' },
  sky: { foreground: '#0369A1', background: '#E0F2FE' },
  green: { foreground: '#166534', background: '#DCFCE7' },
  hospice: { foreground: '#006B2C', background: '#E6F6EC' },
};
