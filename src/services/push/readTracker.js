import { ignoreApiError } from '../../api/ApiError';
import { selectNotifications } from '../../store/notifications/notificationsSlice';
import {
  markUnloadedNotificationsRead,
  markVisibleNotificationsRead,
} from '../../store/notifications/notificationThunks';
import { selectVisibleReferral } from '../../store/notifications/openReferralSlice';
import { observeStore } from '../../store/observeStore';
import { combineCleanups } from '../../utils/combineCleanups';

/** Marks the notifications of the referral on screen read, so that the server does not email them. */
export function startReadTracker({ store }) {
  function markVisibleItems() {
    const visibleReferral = selectVisibleReferral(store.getState());
    if (visibleReferral) {
      store.dispatch(markVisibleNotificationsRead(visibleReferral));
    }
  }

  function markUnloadedItems(referralId) {
    if (referralId) {
      store
        .dispatch(markUnloadedNotificationsRead(referralId))
        .catch(ignoreApiError);
    }
  }

  return combineCleanups([
    observeStore(store, selectVisibleReferral, markVisibleItems),
    observeStore(store, selectNotifications, markVisibleItems),
    observeStore(
      store,
      state => selectVisibleReferral(state)?.referralId,
      markUnloadedItems,
    ),
  ]);
}
