import { ignoreApiError } from '../../api/ApiError';
import { selectIsOnline, syncStarted } from '../../store/appStatusSlice';
import { fetchMembers } from '../../store/membersSlice';
import { syncOfflineCache } from '../../store/referrals/syncOfflineCache';
import { fetchAccount } from '../../store/session/accountThunks';

export const SYNC_RETRY_DELAY_MS = 15_000;

/** Refetches the account, the members and the offline cache, one run at a time. */
export function createFullSync(store) {
  let timerId = null;
  let scheduledAt = Infinity;
  let isRunning = false;
  let isRerunNeeded = false;
  let isStopped = false;

  async function fetchAll() {
    const options = { isBackground: true };
    await Promise.all([
      store.dispatch(fetchAccount(options)),
      store.dispatch(fetchMembers(options)),
    ]);
    await store.dispatch(syncOfflineCache());
  }

  async function runSync() {
    scheduledAt = Infinity;
    if (isRunning) {
      isRerunNeeded = true;
      return;
    }
    isRunning = true;
    isRerunNeeded = false;
    store.dispatch(syncStarted());
    try {
      await fetchAll();
    } catch (error) {
      ignoreApiError(error);
      if (selectIsOnline(store.getState())) {
        scheduleSync(SYNC_RETRY_DELAY_MS);
      }
    } finally {
      isRunning = false;
    }
    if (isRerunNeeded) {
      scheduleSync(0);
    }
  }

  /** Only ever moves a scheduled run earlier, so that repeated calls cannot postpone it. */
  function scheduleSync(delay) {
    const dueAt = performance.now() + delay;
    if (!isStopped && dueAt < scheduledAt) {
      clearTimeout(timerId);
      scheduledAt = dueAt;
      timerId = setTimeout(runSync, delay);
    }
  }

  return {
    scheduleSync,
    stop() {
      isStopped = true;
      clearTimeout(timerId);
    },
  };
}
