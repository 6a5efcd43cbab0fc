/** The icon and theme tone of each severity of a banner or toast. */
export const SEVERITIES = {
  info: { icon: 'information-outline', tone: 'primary' },
  success: { icon: 'check', tone: 'success' },
  warning: { icon: 'alert-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
};
