import {
  asCoordinator,
  asEmptyAgency,
  configureDevice,
  defineScene,
  failRequests,
  goOffline,
  holdRequests,
  launchPhone,
  withLongNames,
  withNothingCached,
} from './steps.mjs';

const NOTIFICATIONS_URL = /\/notifications(\?|$)/;
const INSIGHTS_URL = /\/insights/;

export const TAB_SCENES = {
  notifications: defineScene(asCoordinator, 'Notifications'),
  'notifications-marketer': defineScene(
    launchPhone('marketer'),
    'Notifications',
  ),
  'notifications-loading': defineScene(
    holdRequests(NOTIFICATIONS_URL),
    withNothingCached,
    'Notifications',
  ),
  'notifications-empty': defineScene(asEmptyAgency, 'Notifications'),
  'notifications-error': defineScene(
    failRequests(NOTIFICATIONS_URL),
    withNothingCached,
    'Notifications',
  ),
  'notifications-offline': defineScene(
    asCoordinator,
    goOffline,
    'Notifications',
  ),
  'notifications-long-names': defineScene(withLongNames, 'Notifications'),

  insights: defineScene(asCoordinator, 'Insights'),
  'insights-loading': defineScene(
    holdRequests(INSIGHTS_URL),
    asCoordinator,
    'Insights',
  ),
  'insights-empty': defineScene(asEmptyAgency, 'Insights'),
  'insights-error': defineScene(
    failRequests(INSIGHTS_URL),
    asCoordinator,
    'Insights',
  ),
  'insights-offline': defineScene(asCoordinator, goOffline, 'Insights'),
  'insights-long-names': defineScene(withLongNames, 'Insights'),

  settings: defineScene(asCoordinator, 'Settings'),
  'settings-offline': defineScene(asCoordinator, goOffline, 'Settings'),
  'settings-no-permission': defineScene(
    asCoordinator,
    configureDevice({ notificationPermission: 'denied' }),
    'Settings',
  ),
  'settings-long-names': defineScene(withLongNames, 'Settings'),
  'settings-sign-out': defineScene(asCoordinator, 'Settings', 'Sign out'),
};
