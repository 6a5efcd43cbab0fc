import { observeStore } from '../store/observeStore';
import { selectIsSignedIn } from '../store/session/sessionSlice';
import { combineCleanups } from '../utils/combineCleanups';
import { startAppStateMonitor } from './appStateMonitor';
import { startOutbox } from './chat/outbox';
import { startThreadSync } from './chat/threadSync';
import { startConnectivity } from './connectivity';
import { startNotificationSync } from './push/notificationSync';
import { startPressListener } from './push/pressListener';
import { startPushRegistration } from './push/pushRegistration';
import { startReadTracker } from './push/readTracker';
import { startSystemNotifications } from './push/systemNotifications';
import { startAccessMonitor } from './session/accessMonitor';
import { startSessionTimers } from './session/sessionTimers';
import { startSocketConnection } from './socketConnection';
import { startCacheSync } from './sync/cacheSync';
import { startFileSweep } from './uploads/fileSweep';
import { startScanRecovery } from './uploads/scanRecovery';
import { startUploadQueue } from './uploads/uploadQueue';
import { startUploadReminder } from './uploads/uploadReminder';

// A service takes the runtime and returns a function that stops it.

/** Run for as long as the app does. */
const APP_SERVICES = [
  startAppStateMonitor,
  startConnectivity,
  startAccessMonitor,
  startScanRecovery,
  startFileSweep,
  startUploadReminder,
  startPressListener,
];

/** Run while a session is active, also behind the lock. */
const SESSION_SERVICES = [
  startSessionTimers,
  startSocketConnection,
  startCacheSync,
  startThreadSync,
  startOutbox,
  startUploadQueue,
  startNotificationSync,
  startReadTracker,
  startPushRegistration,
  startSystemNotifications,
];

/** @param {import('../createRuntime').Runtime} runtime */
export function startServices(runtime) {
  const startAll = services =>
    combineCleanups(services.map(startService => startService(runtime)));
  let stopSessionServices = null;

  function updateSessionServices(isSignedIn) {
    stopSessionServices?.();
    stopSessionServices = isSignedIn ? startAll(SESSION_SERVICES) : null;
  }

  const stopAppServices = startAll(APP_SERVICES);
  updateSessionServices(selectIsSignedIn(runtime.store.getState()));
  return combineCleanups([
    observeStore(runtime.store, selectIsSignedIn, updateSessionServices),
    () => updateSessionServices(false),
    stopAppServices,
  ]);
}
