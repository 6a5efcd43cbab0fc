import { threadRead } from '../../../src/store/chat/threadsSlice';
import {
  notificationsRead,
  selectNotificationList,
  STORED_NOTIFICATION_LIMIT,
} from '../../../src/store/notifications/notificationsSlice';
import {
  fetchOlderNotifications,
  refreshNotifications,
  sendUnsentReads,
} from '../../../src/store/notifications/notificationThunks';
import { referralsRemoved } from '../../../src/store/referrals/recordsSlice';
import {
  createTestRuntime,
  relaunchRuntime,
} from '../../support/createTestRuntime';
import { buildPage } from '../../support/factories';
import {
  buildNotification,
  buildReplyNotification,
  LIST_ROUTE,
  listNotificationIds,
  loadNotifications,
  serveNotifications,
} from '../../support/notifications';

let runtime;
let dispatch;

const getList = ({ store } = runtime) =>
  selectNotificationList(store.getState());
const buildNotifications = length =>
  Array.from({ length }, () => buildNotification());

beforeEach(async () => {
  runtime = await createTestRuntime();
  dispatch = runtime.store.dispatch;
});

test('a refresh keeps the older pages that were loaded', async () => {
  await loadNotifications(runtime, buildNotifications(5), 2);
  await dispatch(fetchOlderNotifications());

  await dispatch(refreshNotifications());

  expect(getList().items).toHaveLength(4);
});

test('two requests for the next page add no item twice', async () => {
  const notifications = buildNotifications(4);
  await loadNotifications(runtime, notifications, 2);

  await Promise.all([
    dispatch(fetchOlderNotifications()),
    dispatch(fetchOlderNotifications()),
  ]);

  expect(listNotificationIds(runtime)).toEqual(
    notifications.map(({ id }) => id),
  );
});

test('a refresh keeps a read that the server has not received', async () => {
  const notification = buildNotification();
  await loadNotifications(runtime, [notification]);
  dispatch(notificationsRead([notification.id]));

  await dispatch(refreshNotifications());

  expect(getList()).toMatchObject({
    items: [{ isRead: true }],
    unreadCount: 0,
  });
});

test('a response from before a read does not make it unread', async () => {
  const notification = buildNotification();
  await loadNotifications(runtime, [notification]);
  const sendStaleResponse = runtime.server.deferResponse(LIST_ROUTE);
  const refresh = dispatch(refreshNotifications());
  dispatch(notificationsRead([notification.id]));
  await dispatch(sendUnsentReads());
  serveNotifications(runtime.server, [
    { ...notification, readAt: notification.createdAt },
  ]);

  sendStaleResponse({ ...buildPage([notification]), unreadCount: 1 });
  await refresh;

  expect(getList().unreadCount).toBe(0);
});

test.each([
  [3, 1, false],
  [4, 0, true],
])(
  'reading a thread up to sequence %i leaves %i unread',
  async (lastReadSequence, unreadNotificationCount, isRead) => {
    const reply = buildReplyNotification({ messageSequence: 4 });
    await loadNotifications(runtime, [reply]);

    dispatch(
      threadRead({
        referralId: reply.referralId,
        lastReadSequence,
        unreadNotificationCount,
      }),
    );

    expect(getList()).toMatchObject({
      items: [{ isRead }],
      unreadCount: unreadNotificationCount,
    });
  },
);

test('a referral that is no longer visible leaves the list and the count', async () => {
  const [removed, kept] = buildNotifications(2);
  await loadNotifications(runtime, [removed, kept]);

  dispatch(referralsRemoved([removed.referralId]));

  expect(getList()).toMatchObject({ items: [{ id: kept.id }], unreadCount: 1 });
});

test('a relaunch restores the newest items and the count, but no cursor', async () => {
  await loadNotifications(runtime, buildNotifications(70), 60);
  await runtime.flushStore();

  const list = getList(await relaunchRuntime(runtime));

  expect(list.items).toHaveLength(STORED_NOTIFICATION_LIMIT);
  expect(list).toMatchObject({ unreadCount: 70, nextCursor: null });
});
