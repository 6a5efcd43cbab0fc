const WARNING_LEAD_MS = 2 * 60_000;

/** Network time corrections are smaller than this; a larger step back was set by hand. */
export const CLOCK_ROLLBACK_TOLERANCE_MS = 60_000;

const getIdleDeadline = session => session.lastActiveAt + session.idleTimeoutMs;

/** A clock that reads earlier than the last activity hides how much time passed, so it counts too. */
export function isSessionOver(session, now) {
  return (
    now >= Math.min(getIdleDeadline(session), session.expiresAt) ||
    now < session.lastActiveAt - CLOCK_ROLLBACK_TOLERANCE_MS
  );
}

/** @returns {'idle' | 'absolute' | null} The limit that is about to end the session. */
export function getExpiryWarning(session, now) {
  if (now >= session.expiresAt - WARNING_LEAD_MS) {
    return 'absolute';
  }
  return now >= getIdleDeadline(session) - WARNING_LEAD_MS ? 'idle' : null;
}
