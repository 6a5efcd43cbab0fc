import { CANCELED, ignoreApiError } from '../../api/ApiError';
import * as notificationsApi from '../../api/notifications';
import {
  allNotificationsRead,
  notificationsLoadFailed,
  notificationsRead,
  notificationsReceived,
  olderNotificationsReceived,
  readsConfirmed,
  selectNotificationList,
  selectNotifications,
  selectUnsentReadIds,
} from './notificationsSlice';

const MAX_READ_IDS_PER_REQUEST = 200;
const BACKGROUND = { isBackground: true };

/** Replies and mentions are read in the chat; these are read by opening the referral. */
const REFERRAL_KINDS = ['new_referral', 'status'];

/** Joins pages from the newest on, until there are `minItemCount` items or no more pages. */
async function listNewestPages(client, minItemCount, options) {
  const items = [];
  let page;
  do {
    page = await notificationsApi.listNotifications(
      client,
      page?.nextCursor,
      options,
    );
    items.push(...page.items);
  } while (page.nextCursor && items.length < minItemCount);
  return { ...page, items };
}

/**
 * Reloads as many notifications as are shown, so that the list keeps its scroll position. A failure
 * is stored as `loadError` instead of rejecting.
 */
export const refreshNotifications =
  options =>
  async (dispatch, getState, { client }) => {
    const { items, revision } = selectNotificationList(getState());
    try {
      const page = await listNewestPages(client, items.length, options);
      const isStale = selectNotificationList(getState()).revision !== revision;
      await dispatch(
        isStale ? refreshNotifications(options) : notificationsReceived(page),
      );
    } catch (error) {
      ignoreApiError(error);
      if (error.code !== CANCELED) {
        dispatch(notificationsLoadFailed(error.code));
      }
    }
  };

export const fetchOlderNotifications =
  () =>
  async (dispatch, getState, { client }) => {
    const getCursor = () => selectNotificationList(getState()).nextCursor;
    const cursor = getCursor();
    if (!cursor) {
      return;
    }
    const page = await notificationsApi.listNotifications(client, cursor);
    // A refresh during the request can move the end of the list.
    await dispatch(
      getCursor() === cursor
        ? olderNotificationsReceived(page)
        : fetchOlderNotifications(),
    );
  };

export const sendUnsentReads =
  () =>
  async (dispatch, getState, { client }) => {
    const getNextIds = () =>
      selectUnsentReadIds(getState()).slice(0, MAX_READ_IDS_PER_REQUEST);
    for (let ids = getNextIds(); ids.length > 0; ids = getNextIds()) {
      await notificationsApi.markNotificationsRead(client, { ids }, BACKGROUND);
      dispatch(readsConfirmed(ids));
    }
  };

export const markAllNotificationsRead =
  () =>
  async (dispatch, _getState, { client }) => {
    await notificationsApi.markNotificationsRead(client, {});
    dispatch(allNotificationsRead());
    // A notification that arrived after the server's update is still unread.
    dispatch(refreshNotifications(BACKGROUND));
  };

/** Marks what the user sees on an open referral: its own notifications, and that of `messageId`. */
export const markVisibleNotificationsRead =
  ({ referralId, messageId }) =>
  (dispatch, getState) => {
    const ids = selectNotifications(getState())
      .filter(item => !item.isRead && item.referralId === referralId)
      .filter(
        item =>
          REFERRAL_KINDS.includes(item.kind) || item.messageId === messageId,
      )
      .map(item => item.id);
    if (ids.length > 0) {
      dispatch(notificationsRead(ids));
    }
  };

/** Covers the referral's notifications that are older than the loaded pages. */
export const markUnloadedNotificationsRead =
  referralId =>
  async (dispatch, getState, { client }) => {
    const { items, unreadCount } = selectNotificationList(getState());
    if (unreadCount > items.filter(item => !item.isRead).length) {
      const filters = { referralId, kinds: REFERRAL_KINDS };
      await notificationsApi.markNotificationsRead(client, filters, BACKGROUND);
      await dispatch(refreshNotifications(BACKGROUND));
    }
  };
