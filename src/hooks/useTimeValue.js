import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 15_000;

const listeners = new Set();
let intervalId = null;

function subscribeToTicks(listener) {
  listeners.add(listener);
  intervalId ??= setInterval(
    () => listeners.forEach(notifyListener => notifyListener()),
    TICK_INTERVAL_MS,
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(intervalId);
      intervalId = null;
    }
  };
}

/**
 * Returns `getValue(now)` and re-renders only when time changes that value, which must be a primitive,
 * such as the text "5 min ago". `now` is epoch milliseconds. One timer serves all callers.
 */
export function useTimeValue(getValue) {
  return useSyncExternalStore(subscribeToTicks, () => getValue(Date.now()));
}
