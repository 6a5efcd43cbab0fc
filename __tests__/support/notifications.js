import { selectNotifications } from '../../src/store/notifications/notificationsSlice';
import { refreshNotifications } from '../../src/store/notifications/notificationThunks';
import { buildId, buildPage, TEAMMATE, USER } from './factories';

export const LIST_ROUTE = 'GET /notifications';
export const READ_ROUTE = 'POST /notifications/read';
export const READ_AT = '2026-03-02T16:00:00Z';

export const buildNotification = overrides => ({
  id: buildId(),
  userId: USER.id,
  kind: 'new_referral',
  referralId: buildId(),
  messageId: null,
  messageSequence: null,
  actorId: null,
  toStatus: null,
  readAt: null,
  createdAt: '2026-03-02T15:00:00Z',
  referral: {
    externalId: 'R-10482',
    patientFirst: 'Eleanor',
    patientLast: 'Vasquez',
    sourceFacility: 'Lakeside Rehab',
    serviceLine: 'home_health',
  },
  messagePreview: null,
  ...overrides,
});

export const buildReplyNotification = overrides =>
  buildNotification({
    kind: 'reply',
    actorId: TEAMMATE.id,
    messageId: buildId(),
    messageSequence: 4,
    messagePreview: 'Orders are signed',
    ...overrides,
  });

/** Serves `notifications` in pages of `pageSize`, and marks them read as the API does. */
export function serveNotifications(server, notifications, pageSize = 50) {
  const rows = notifications.map(notification => ({ ...notification }));
  const getUnreadCount = () => rows.filter(row => !row.readAt).length;

  server.setResponse(LIST_ROUTE, ({ params }) => {
    const start = Number(params.cursor ?? 0);
    const end = start + pageSize;
    const items = rows.slice(start, end).map(row => ({ ...row }));
    const nextCursor = end < rows.length ? String(end) : null;
    return { ...buildPage(items, nextCursor), unreadCount: getUnreadCount() };
  });
  server.setResponse(READ_ROUTE, ({ body: { ids, referralId, kinds } }) => {
    rows
      .filter(row => !ids || ids.includes(row.id))
      .filter(row => !referralId || row.referralId === referralId)
      .filter(row => !kinds || kinds.includes(row.kind))
      .forEach(row => Object.assign(row, { readAt: READ_AT }));
    return { unreadCount: getUnreadCount() };
  });
  return { getUnreadCount };
}

/** Serves `notifications` and loads their first page into the store. */
export async function loadNotifications(runtime, notifications, pageSize) {
  const served = serveNotifications(runtime.server, notifications, pageSize);
  await runtime.store.dispatch(refreshNotifications());
  return served;
}

export const listNotificationIds = ({ store }) =>
  selectNotifications(store.getState()).map(item => item.id);
