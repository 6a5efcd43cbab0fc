import {
  selectNotifications,
  selectUnreadNotificationCount,
} from '../../store/notifications/notificationsSlice';
import { selectVisibleReferral } from '../../store/notifications/openReferralSlice';
import { observeStore } from '../../store/observeStore';
import {
  selectIsSignedIn,
  selectUserId,
} from '../../store/session/sessionSlice';
import { combineCleanups } from '../../utils/combineCleanups';

/** A push has no notification ID, so a system notification is identified by its target. */
const getTargetId = ({ referralId, messageId }) => messageId ?? referralId;

// The system can refuse any call without the permission. The Notifications tab works regardless.
const ignoreRefusal = () => {};

function isTargetVisible(state, { referralId, messageId }) {
  const visibleReferral = selectVisibleReferral(state);
  return (
    visibleReferral?.referralId === referralId &&
    (!messageId || visibleReferral.tab === 'chat')
  );
}

/** The targets that have no unread notification left, but may still be in the notification shade. */
function listFinishedTargetIds(items, previousItems) {
  const previousReadIds = new Set(
    previousItems.filter(item => item.isRead).map(item => item.id),
  );
  const unreadTargetIds = new Set(
    items.filter(item => !item.isRead).map(getTargetId),
  );
  const targetIds = [...previousItems, ...items]
    .filter(item => !previousReadIds.has(item.id))
    .map(getTargetId);
  return [...new Set(targetIds)].filter(id => !unreadTargetIds.has(id));
}

/** @param {import('../../device/types').PushPayload} payload */
export async function showPush({ store, device }, payload) {
  const { title, referralId, messageId = null } = payload;
  if (isTargetVisible(store.getState(), payload)) {
    return;
  }
  const id = getTargetId(payload);
  await device.notifications
    .show({
      id,
      title,
      body: messageId ? 'Tap to read it.' : 'Tap to open it.',
      data: { referralId, messageId },
    })
    .catch(ignoreRefusal);
  // A wipe that ran during `show` could not cancel it.
  if (!selectUserId(store.getState())) {
    await device.notifications.cancel(id).catch(ignoreRefusal);
  }
}

/** Removes read notifications from the shade, and shows the unread count on the app icon. */
export function startSystemNotifications({ store, device }) {
  // Expiry empties the list, but the shade and the icon still show the work that is waiting.
  const observeInSession = (selector, listener) =>
    observeStore(store, selector, (value, previousValue) => {
      if (selectIsSignedIn(store.getState())) {
        listener(value, previousValue);
      }
    });
  const cancelNotification = id =>
    device.notifications.cancel(id).catch(ignoreRefusal);
  const setBadgeCount = count =>
    device.notifications.setBadgeCount(count).catch(ignoreRefusal);

  setBadgeCount(selectUnreadNotificationCount(store.getState()));
  return combineCleanups([
    observeInSession(selectUnreadNotificationCount, setBadgeCount),
    observeInSession(selectNotifications, (items, previousItems) =>
      listFinishedTargetIds(items, previousItems).forEach(cancelNotification),
    ),
  ]);
}
