import { selectIsInBackground } from '../../store/appStatusSlice';
import { observeStore } from '../../store/observeStore';
import { selectIsPickerOpen } from '../../store/uploads/uploadActivitySlice';
import {
  selectUnsentUploads,
  selectWaitingUploadCount,
} from '../../store/uploads/uploadSelectors';
import { combineCleanups } from '../../utils/combineCleanups';
import { formatCount } from '../../utils/formatNumber';

const NOTIFICATION_ID = 'files-waiting';

/** Nothing uploads while the app is closed, so leaving it with queued files posts a notification. */
export function startUploadReminder({ store, device }) {
  // Both calls can fail without the notification permission. The Inbox shows the count regardless.
  const showReminder = notification =>
    device.notifications.show(notification).catch(() => {});
  const cancelReminder = () =>
    device.notifications.cancel(NOTIFICATION_ID).catch(() => {});

  function handleBackgroundChange(isInBackground) {
    const state = store.getState();
    const waitingCount = selectWaitingUploadCount(state);
    // Android reports the app as in the background while a system picker is open.
    if (isInBackground && waitingCount > 0 && !selectIsPickerOpen(state)) {
      showReminder({
        id: NOTIFICATION_ID,
        title: `${formatCount(waitingCount, 'file')} waiting to upload`,
        body: 'Open Porchlight when you have a connection to finish.',
      });
    } else {
      cancelReminder();
    }
  }

  cancelReminder();
  return combineCleanups([
    observeStore(store, selectIsInBackground, handleBackgroundChange),
    observeStore(
      store,
      state => selectUnsentUploads(state).length,
      unsentCount => {
        if (unsentCount === 0) {
          cancelReminder();
        }
      },
    ),
  ]);
}
