import * as accountApi from '../../api/account';
import { ignoreApiError } from '../../api/ApiError';
import { selectIsInBackground } from '../../store/appStatusSlice';
import { lockTimedOut, selectIsLocked } from '../../store/lockSlice';
import { observeStore } from '../../store/observeStore';
import { expireSession } from '../../store/session/endSessionThunks';
import {
  getExpiryWarning,
  isSessionOver,
} from '../../store/session/sessionExpiry';
import {
  activityRecorded,
  expiryWarningChanged,
  selectSession,
} from '../../store/session/sessionSlice';
import { combineCleanups } from '../../utils/combineCleanups';
import { createSessionClock } from './sessionClock';

const BACKGROUND_LOCK_TIMEOUT_MS = 5 * 60_000;
const ACTIVITY_REPORT_INTERVAL_MS = 60_000;
const CHECK_INTERVAL_MS = 1_000;
/** `lastActiveAt` is persisted, so not every touch updates it. */
const ACTIVITY_RESOLUTION_MS = 5_000;

/** Idle and absolute expiry with their warning, the background lock, and activity reports. */
export function startSessionTimers({ store, client, userActivity }) {
  const clock = createSessionClock();
  const getSession = () => selectSession(store.getState());
  // A sign-in can complete while the app is in the background.
  let backgroundSince = clock.getTime();
  let lastReportedAt = -Infinity;
  let hasUnreportedTouch = false;

  /** Returns whether the session is still active. */
  function checkExpiry() {
    const now = clock.getTime();
    if (clock.wasSetBack() || isSessionOver(getSession(), now)) {
      store.dispatch(expireSession());
      return false;
    }
    const warning = getExpiryWarning(getSession(), now);
    if (warning !== getSession().expiryWarning) {
      store.dispatch(expiryWarningChanged(warning));
    }
    return true;
  }

  function reportTouchIfDue() {
    const now = clock.getTime();
    if (
      hasUnreportedTouch &&
      now - lastReportedAt >= ACTIVITY_REPORT_INTERVAL_MS
    ) {
      hasUnreportedTouch = false;
      lastReportedAt = now;
      accountApi.reportActivity(client).catch(ignoreApiError);
    }
  }

  /** Checks first, because timers do not run while the app is suspended. Returns whether it counted. */
  function recordActivity() {
    if (selectIsLocked(store.getState()) || !checkExpiry()) {
      return false;
    }
    const now = clock.getTime();
    if (now - getSession().lastActiveAt >= ACTIVITY_RESOLUTION_MS) {
      store.dispatch(activityRecorded(now));
      checkExpiry();
    }
    return true;
  }

  function handleTouch() {
    if (recordActivity()) {
      hasUnreportedTouch = true;
      reportTouchIfDue();
    }
  }

  function handleBackgroundChange(isInBackground) {
    const now = clock.getTime();
    if (isInBackground) {
      backgroundSince = now;
    } else if (
      checkExpiry() &&
      now - backgroundSince >= BACKGROUND_LOCK_TIMEOUT_MS
    ) {
      store.dispatch(lockTimedOut());
    }
  }

  const intervalId = setInterval(() => {
    if (checkExpiry()) {
      reportTouchIfDue();
    }
  }, CHECK_INTERVAL_MS);

  return combineCleanups([
    userActivity.subscribe('touch', handleTouch),
    client.subscribe('activity', recordActivity),
    observeStore(store, selectIsInBackground, handleBackgroundChange),
    () => clearInterval(intervalId),
  ]);
}
