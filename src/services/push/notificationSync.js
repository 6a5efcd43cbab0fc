import { ignoreApiError } from '../../api/ApiError';
import { selectIsOnline, selectSyncCount } from '../../store/appStatusSlice';
import {
  selectNotificationList,
  selectUnsentReadIds,
} from '../../store/notifications/notificationsSlice';
import {
  refreshNotifications,
  sendUnsentReads,
} from '../../store/notifications/notificationThunks';
import { observeStore } from '../../store/observeStore';
import { combineCleanups } from '../../utils/combineCleanups';
import { SYNC_RETRY_DELAY_MS } from '../sync/fullSync';

/** Keeps the notification list equal to the server's. It needs no notification permission. */
export function startNotificationSync({ store, socket }) {
  let isRunning = false;
  let isRerunNeeded = false;
  let isStopped = false;
  let retryTimerId = null;

  const canSync = () => !isStopped && selectIsOnline(store.getState());

  /** Resolves to whether both requests succeeded. */
  async function exchangeChanges() {
    try {
      await store.dispatch(sendUnsentReads());
    } catch (error) {
      ignoreApiError(error);
    }
    if (canSync()) {
      await store.dispatch(refreshNotifications({ isBackground: true }));
    }
    const { loadError, unsentReadIds } = selectNotificationList(
      store.getState(),
    );
    return !loadError && unsentReadIds.length === 0;
  }

  /** Calls during a run are combined into one further run. */
  async function syncNotifications() {
    isRerunNeeded = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRerunNeeded && canSync()) {
      isRerunNeeded = false;
      clearTimeout(retryTimerId);
      const isComplete = await exchangeChanges();
      if (!isComplete && canSync()) {
        retryTimerId = setTimeout(syncNotifications, SYNC_RETRY_DELAY_MS);
      }
    }
    isRunning = false;
  }

  return combineCleanups([
    socket.subscribe('notification.new', syncNotifications),
    observeStore(store, selectSyncCount, syncNotifications),
    observeStore(store, selectUnsentReadIds, (ids, previousIds) => {
      if (ids.length > previousIds.length) {
        syncNotifications();
      }
    }),
    () => {
      isStopped = true;
      clearTimeout(retryTimerId);
    },
  ]);
}
