import { createSlice } from '@reduxjs/toolkit';

import { threadRead } from '../chat/threadsSlice';
import { referralsRemoved } from '../referrals/recordsSlice';

export const STORED_NOTIFICATION_LIMIT = 50;

/**
 * @typedef {import('../../api/schema').components['schemas']['NotificationResponse']} NotificationResponse
 * @typedef {Omit<NotificationResponse, 'readAt'> & {isRead: boolean}} StoredNotification
 */

const initialState = {
  /** @type {StoredNotification[]} Newest first. */
  items: [],
  nextCursor: null,
  /** Includes notifications on pages that are not loaded. */
  unreadCount: 0,
  isLoaded: false,
  /** @type {{code: string} | null} */
  loadError: null,
  /** Read on this phone, but not yet confirmed by the server. */
  unsentReadIds: [],
  /** Increases whenever a list response that is still in flight becomes stale. */
  revision: 0,
};

const buildItem = ({ readAt, ...notification }) => ({
  ...notification,
  isRead: readAt !== null,
});

function markItemsRead(state, isMatch) {
  for (const item of state.items) {
    if (!item.isRead && isMatch(item)) {
      item.isRead = true;
      state.unreadCount = Math.max(0, state.unreadCount - 1);
    }
  }
}

function applyUnsentReads(state) {
  markItemsRead(state, item => state.unsentReadIds.includes(item.id));
}

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsReceived(state, { payload: page }) {
      state.items = page.items.map(buildItem);
      state.nextCursor = page.nextCursor;
      state.unreadCount = page.unreadCount;
      state.isLoaded = true;
      state.loadError = null;
      state.revision += 1;
      applyUnsentReads(state);
    },
    olderNotificationsReceived(state, { payload: page }) {
      state.items.push(...page.items.map(buildItem));
      state.nextCursor = page.nextCursor;
      state.revision += 1;
    },
    notificationsLoadFailed(state, { payload: code }) {
      state.loadError = { code };
    },
    notificationsRead(state, { payload: ids }) {
      state.unsentReadIds.push(...ids);
      applyUnsentReads(state);
    },
    readsConfirmed(state, { payload: ids }) {
      state.unsentReadIds = state.unsentReadIds.filter(id => !ids.includes(id));
      state.revision += 1;
    },
    allNotificationsRead(state) {
      markItemsRead(state, () => true);
      state.unreadCount = 0;
      state.revision += 1;
    },
  },
  extraReducers: builder => {
    // The server marks a thread's replies and mentions read together with its messages.
    builder.addCase(threadRead, (state, { payload }) => {
      markItemsRead(
        state,
        ({ referralId, messageSequence }) =>
          referralId === payload.referralId &&
          messageSequence !== null &&
          messageSequence <= payload.lastReadSequence,
      );
      // The server's count still includes the unsent reads.
      if (state.unsentReadIds.length === 0) {
        state.unreadCount = payload.unreadNotificationCount;
      }
      state.revision += 1;
    });
    builder.addCase(referralsRemoved, (state, { payload: referralIds }) => {
      if (referralIds.length > 0) {
        const isRemoved = item => referralIds.includes(item.referralId);
        markItemsRead(state, isRemoved);
        state.items = state.items.filter(item => !isRemoved(item));
        state.revision += 1;
      }
    });
  },
  selectors: {
    selectNotificationList: state => state,
    selectNotifications: state => state.items,
    selectUnreadNotificationCount: state => state.unreadCount,
    selectUnsentReadIds: state => state.unsentReadIds,
  },
});

export const notificationsReducer = notificationsSlice.reducer;
export const {
  notificationsReceived,
  olderNotificationsReceived,
  notificationsLoadFailed,
  notificationsRead,
  readsConfirmed,
  allNotificationsRead,
} = notificationsSlice.actions;
export const {
  selectNotificationList,
  selectNotifications,
  selectUnreadNotificationCount,
  selectUnsentReadIds,
} = notificationsSlice.selectors;

/** Only the newest items are persisted, so `nextCursor` would skip the others after a launch. */
export function selectStoredNotifications(value, property) {
  if (property === 'items') {
    return value.slice(0, STORED_NOTIFICATION_LIMIT);
  }
  return ['nextCursor', 'loadError'].includes(property) ? null : value;
}
