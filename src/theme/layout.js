export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  gutter: 16,
  lg: 20,
  xl: 28,
};

export const radii = {
  small: 6,
  control: 12,
  codeCell: 14,
  card: 16,
  bubble: 18,
  toast: 18,
  emptyState: 22,
  dialog: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  chip: 34,
  field: 48,
  button: 50,
  header: 56,
  tabBar: 66,
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 12px 32px rgba(15, 23, 42, 0.12)' },
};
